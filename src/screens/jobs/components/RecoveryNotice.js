/** RecoveryNotice: tells the user that stored data could not be read at launch. */
import {ActionButton, Notice} from '~components/Common';
import useRecovery from '~hooks/useRecovery';

const TITLES = {
  partial: "Some saved data couldn't be read",
  unreadable: "Your saved data couldn't be read",
  newerVersion: 'Your data was saved by a newer version of Fourply',
};

const EXPLANATIONS = {
  partial: 'Everything readable is here. Check your jobs, prices and settings.',
  unreadable: 'Fourply started with the defaults and an empty list.',
  newerVersion: 'Update the app before changing anything to open it again.',
};

const BACKUP_NOTE =
  'The original is kept. You can share or discard it in Settings.';

const RecoveryNotice = () => {
  const {problem, unreadableTexts, dismissProblem} = useRecovery();
  const backupLines = unreadableTexts.length > 0 ? [BACKUP_NOTE] : [];
  return (
    <Notice
      tone="error"
      title={TITLES[problem]}
      lines={[EXPLANATIONS[problem], ...backupLines]}>
      <ActionButton label="Dismiss" onPress={dismissProblem} />
    </Notice>
  );
};

export default RecoveryNotice;
