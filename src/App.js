/**
 * App: the provider stack.
 *
 * Props:
 *   services  the platform services listed in ServicesContext
 */
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import ConfirmationDialog from '~components/Feedback/ConfirmationDialog';
import {PaletteProvider} from '~context/PaletteContext';
import {ServicesContext} from '~context/ServicesContext';
import useSettings from '~hooks/useSettings';
import useStoreLoader from '~hooks/useStoreLoader';
import {useUndoTimeout} from '~hooks/useUndo';
import {ConfirmationProvider} from '~providers/ConfirmationProvider';
import {ToastProvider} from '~providers/ToastProvider';
import AppStack from '~routes/AppStack';
import LoadErrorScreen from '~screens/errors/LoadErrorScreen';

const LoadedApp = () => {
  const {theme} = useSettings();
  useUndoTimeout();
  return (
    <PaletteProvider theme={theme}>
      <ToastProvider>
        <ConfirmationProvider>
          <AppStack />
          <ConfirmationDialog />
        </ConfirmationProvider>
      </ToastProvider>
    </PaletteProvider>
  );
};

const StoreLoader = () => {
  const {store, failureCount, retryLoad} = useStoreLoader();
  if (store) {
    return (
      <Provider store={store}>
        <LoadedApp />
      </Provider>
    );
  }
  return (
    failureCount > 0 && (
      <PaletteProvider theme="system">
        <LoadErrorScreen failureCount={failureCount} onRetry={retryLoad} />
      </PaletteProvider>
    )
  );
};

const App = ({services}) => (
  <ServicesContext value={services}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <StoreLoader />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </ServicesContext>
);

export default App;
