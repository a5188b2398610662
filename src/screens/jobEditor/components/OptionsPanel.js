/** OptionsPanel: project, mat colours, frame price and needed parts, collapsed by default. */
import {View} from 'react-native';
import {Caption, CheckRow, Disclosure, Panel} from '~components/Common';
import FieldInput from '~components/Form/FieldInput';
import {useFormContext} from '~context/FormContext';
import {hasMat} from '~estimate/mountStyles';
import {joinParts} from '~utils/text';
import NameField from './NameField';

const TEXT_FIELDS = ['project', 'matColor', 'innerMatColor', 'framePrice'];
const PART_FIELDS = ['needsGlazing', 'needsBacking', 'needsKit'];

const summarizeOptions = inputs =>
  joinParts([
    inputs.project,
    hasMat(inputs.mountStyle) && inputs.matColor,
    inputs.mountStyle === 'doubleMat' && inputs.innerMatColor,
    inputs.framePrice && `${inputs.framePrice} a frame`,
    !inputs.needsGlazing && 'no glazing',
    !inputs.needsBacking && 'no backing',
    !inputs.needsKit && 'no kit',
  ]) || 'Project, mat colour, frame price, parts not needed';

const OptionFields = () => {
  const {fields, inputs, changeInput} = useFormContext();
  const isDoubleMat = inputs.mountStyle === 'doubleMat';
  return (
    <>
      <NameField name="project" placeholder="A customer or a wall" />
      {hasMat(inputs.mountStyle) && (
        <NameField
          name="matColor"
          placeholder={isDoubleMat ? 'The top mat' : 'Optional'}
          hint="Each colour is bought and cut separately."
        />
      )}
      {isDoubleMat && <NameField name="innerMatColor" placeholder="Optional" />}
      <FieldInput name="framePrice" placeholder="Optional" />
      <View>
        <CheckRow
          label="Ready-made frame, with all its parts"
          isChecked={PART_FIELDS.every(name => !inputs[name])}
          onChange={isReadyMade =>
            PART_FIELDS.forEach(name => changeInput(name, !isReadyMade))
          }
        />
        <Caption>Or untick only what you don't need to buy.</Caption>
        {PART_FIELDS.map(name => (
          <CheckRow
            key={name}
            label={fields[name].label}
            isChecked={inputs[name]}
            onChange={isChecked => changeInput(name, isChecked)}
          />
        ))}
      </View>
    </>
  );
};

const OptionsPanel = () => {
  const {inputs, errors} = useFormContext();
  return (
    <Panel>
      <Disclosure
        title="More options"
        summary={summarizeOptions(inputs)}
        shouldExpand={TEXT_FIELDS.some(name => name in errors)}>
        <OptionFields />
      </Disclosure>
    </Panel>
  );
};

export default OptionsPanel;
