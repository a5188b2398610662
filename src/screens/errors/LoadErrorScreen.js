/**
 * LoadErrorScreen: shown in place of the app when storage rejects a read.
 *
 * Props:
 *   failureCount  the number of failed reads
 *   onRetry
 */
import {ActionButton, StatusLine} from '~components/Common';
import ErrorPage from './components/ErrorPage';

const LoadErrorScreen = ({failureCount, onRetry}) => (
  <ErrorPage
    title="Couldn't open your jobs"
    message="Your phone's storage couldn't be read. Nothing has been changed or deleted.">
    <ActionButton label="Retry" variant="primary" onPress={onRetry} />
    {failureCount > 1 && (
      <StatusLine
        tone="error"
        text={`Tried ${failureCount} times. Restarting the phone or freeing some space may help.`}
      />
    )}
  </ErrorPage>
);

export default LoadErrorScreen;
