import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {ActionButton, Panel} from '~components/Common';
import ChoiceField from '~components/Form/ChoiceField';
import FieldPair from '~components/Form/FieldPair';
import FieldInput from '~components/Form/FieldInput';
import {MATERIALS_FORM} from '~config/materialsForm';
import FormScreen from '~containers/FormScreen';
import ScreenHeader from '~containers/ScreenHeader';
import useMaterialsForm from '~hooks/useMaterialsForm';
import {useConfirmation} from '~providers/ConfirmationProvider';
import SheetPanel from './components/SheetPanel';

const FIELD_ORDER = Object.keys(MATERIALS_FORM.fields);

const RESET_CONFIRMATION = {
  title: 'Reset materials?',
  message:
    'Sheet sizes, prices, kits and waste go back to the defaults. Your jobs stay.',
  confirmLabel: 'Reset',
};

const MaterialsScreen = () => {
  const {form, chooseValues, restoreDefaults} = useMaterialsForm();
  const requestConfirmation = useConfirmation();

  const confirmReset = async () => {
    if (await requestConfirmation(RESET_CONFIRMATION)) {
      restoreDefaults();
    }
  };

  return (
    <FormScreen
      header={
        <ScreenHeader title="Materials" subtitle="Changes save as you go" />
      }
      form={form}
      fieldOrder={FIELD_ORDER}>
      <SheetPanel material="mat" onChooseValues={chooseValues} />
      <SheetPanel material="backing" onChooseValues={chooseValues} />
      <SheetPanel material="glazing" onChooseValues={chooseValues}>
        <ChoiceField
          name="glazingType"
          onChange={glazingType => chooseValues({glazingType})}
        />
      </SheetPanel>
      <Panel title="Hanging kits">
        <FieldPair>
          <FieldInput name="kitsPerPack" />
          <FieldInput name="packPrice" />
        </FieldPair>
        <FieldInput name="kitsPerFrame" />
      </Panel>
      <Panel>
        <FieldInput
          name="wastePct"
          hint="Added to the area of mat board, backing and glazing."
        />
      </Panel>
      <ActionButton
        label="Reset"
        icon={RotateCcw}
        variant="danger"
        onPress={confirmReset}
      />
    </FormScreen>
  );
};

export default MaterialsScreen;
