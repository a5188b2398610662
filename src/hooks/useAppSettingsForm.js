import {SETTINGS_FORM} from '~config/settingsForm';
import {switchUnit, updateSettings} from '~redux/reducers/settingsSlice';
import useAutosaveForm from './useAutosaveForm';
import useCommit from './useCommit';
import useSettings from './useSettings';

const useAppSettingsForm = () => {
  const commitChange = useCommit();
  const settings = useSettings();
  const saveValues = values => commitChange(updateSettings(values));
  const form = useAutosaveForm(SETTINGS_FORM, settings, saveValues);

  /** A typed overlap is stored first, in the unit it was typed in. */
  const chooseUnit = async unit => {
    if ((await form.saveEdits()) && (await commitChange(switchUnit(unit)))) {
      form.discardEdits(name => name === 'overlap');
    }
  };

  return {form, saveValues, chooseUnit};
};

export default useAppSettingsForm;
