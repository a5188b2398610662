/**
 * RenderErrorScreen: the error boundary fallback of every screen.
 *
 * Props:
 *   resetErrorBoundary  renders the screen again
 */
import {useNavigation} from '@react-navigation/native';
import {ActionButton} from '~components/Common';
import ErrorPage from './components/ErrorPage';

const RenderErrorScreen = ({resetErrorBoundary}) => {
  const navigation = useNavigation();
  return (
    <ErrorPage
      title="This screen couldn't be shown"
      message="Your saved jobs are unchanged.">
      <ActionButton
        label="Try again"
        variant="primary"
        onPress={resetErrorBoundary}
      />
      {navigation.canGoBack() ? (
        <ActionButton label="Back" onPress={() => navigation.goBack()} />
      ) : (
        <ActionButton
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </ErrorPage>
  );
};

export default RenderErrorScreen;
