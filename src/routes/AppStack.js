/** AppStack: the app's one native stack. Jobs is the root. */
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ErrorBoundary} from 'react-error-boundary';
import {useReducedMotion} from 'react-native-reanimated';
import {usePalette} from '~context/PaletteContext';
import CutPlanScreen from '~screens/cutPlan/CutPlanScreen';
import RenderErrorScreen from '~screens/errors/RenderErrorScreen';
import JobEditorScreen from '~screens/jobEditor/JobEditorScreen';
import JobsScreen from '~screens/jobs/JobsScreen';
import LicensesScreen from '~screens/licenses/LicensesScreen';
import MaterialsScreen from '~screens/materials/MaterialsScreen';
import PasteJobsScreen from '~screens/pasteJobs/PasteJobsScreen';
import ReceiptScreen from '~screens/receipt/ReceiptScreen';
import SettingsScreen from '~screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false, title: 'Fourply'};

const renderErrorBoundary = ({children}) => (
  <ErrorBoundary FallbackComponent={RenderErrorScreen}>
    {children}
  </ErrorBoundary>
);

const AppStack = () => {
  const palette = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  const colors = {...DefaultTheme.colors, background: palette.page};
  return (
    <NavigationContainer theme={{...DefaultTheme, colors}}>
      <Stack.Navigator
        screenOptions={{...SCREEN_OPTIONS, animation}}
        screenLayout={renderErrorBoundary}>
        <Stack.Screen name="Jobs" component={JobsScreen} />
        <Stack.Screen name="JobEditor" component={JobEditorScreen} />
        <Stack.Screen name="Materials" component={MaterialsScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="CutPlan" component={CutPlanScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="PasteJobs" component={PasteJobsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppStack;
