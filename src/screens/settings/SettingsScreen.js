import {Panel} from '~components/Common';
import ChoiceField from '~components/Form/ChoiceField';
import FormField from '~components/Form/FormField';
import FormScreen from '~containers/FormScreen';
import ScreenHeader from '~containers/ScreenHeader';
import useSettingsForm from '~hooks/useSettingsForm';
import AboutPanel from './components/AboutPanel';
import JobDataPanel from './components/JobDataPanel';
import UnreadableDataPanel from './components/UnreadableDataPanel';

const FIELD_ORDER = ['overlap', 'currency'];

const SettingsScreen = () => {
  const {form, saveValues, chooseUnit} = useSettingsForm();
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
        <FormField
          name="overlap"
          hint="How far the mat covers the artwork on each side. A job with less gets a warning."
        />
      </Panel>
      <Panel title="Display">
        <FormField name="currency" />
        <ChoiceField name="theme" onChange={theme => saveValues({theme})} />
      </Panel>
      <JobDataPanel />
      <AboutPanel />
    </FormScreen>
  );
};

export default SettingsScreen;
