import {Panel} from '~components/Common';
import ChoiceField from '~components/Form/ChoiceField';
import FieldInput from '~components/Form/FieldInput';
import FormScreen from '~containers/FormScreen';
import ScreenHeader from '~containers/ScreenHeader';
import useAppSettingsForm from '~hooks/useAppSettingsForm';
import AboutPanel from './components/AboutPanel';
import JobDataPanel from './components/JobDataPanel';
import UnreadableDataPanel from './components/UnreadableDataPanel';

const FIELD_ORDER = ['overlap', 'currency'];

const SettingsScreen = () => {
  const {form, saveValues, chooseUnit} = useAppSettingsForm();
  return (
    <FormScreen
      header={<ScreenHeader title="Settings" />}
      form={form}
      fieldOrder={FIELD_ORDER}>
      <UnreadableDataPanel />
      <Panel title="Measurements">
        <ChoiceField name="unit" onChange={chooseUnit} />
        {form.settings.unit === 'in' && (
          <ChoiceField
            name="inchFormat"
            onChange={inchFormat => saveValues({inchFormat})}
          />
        )}
        <FieldInput
          name="overlap"
          hint="How far the mat covers the artwork on each side. A job with less gets a warning."
        />
      </Panel>
      <Panel title="Display">
        <FieldInput name="currency" />
        <ChoiceField name="theme" onChange={theme => saveValues({theme})} />
      </Panel>
      <JobDataPanel />
      <AboutPanel />
    </FormScreen>
  );
};

export default SettingsScreen;
