import {useSelector} from 'react-redux';
import {MATERIALS_FORM} from '~config/materialsForm';
import {resetMaterials, updateMaterials} from '~redux/reducers/materialsSlice';
import {selectMaterials} from '~redux/selectors/worksheet';
import useAutosaveForm from './useAutosaveForm';
import useCommit from './useCommit';

const addTimestamp = values => ({...values, updatedAt: Date.now()});

const useMaterialsForm = () => {
  const commitChange = useCommit();
  const materials = useSelector(selectMaterials);
  const saveValues = values =>
    commitChange(updateMaterials(addTimestamp(values)));
  const form = useAutosaveForm(MATERIALS_FORM, materials, saveValues);

  /** Stores `values` chosen by a tap, replacing any text typed in their fields. */
  const chooseValues = async values => {
    if (await saveValues(values)) {
      form.discardEdits(name => name in values);
    }
  };

  const restoreDefaults = async () => {
    if (await commitChange(resetMaterials(addTimestamp({})))) {
      form.discardEdits(() => true);
    }
  };

  return {form, chooseValues, restoreDefaults};
};

export default useMaterialsForm;
