/**
 * NameField: a text field with chips for the names that other jobs use.
 *
 * Props:
 *   name  'room' | 'project' | 'matColor' | 'innerMatColor'
 *   placeholder, hint
 */
import {Chip, ScrollRow} from '~components/Common';
import FieldInput from '~components/Form/FieldInput';
import {useFormContext} from '~context/FormContext';
import {useNameSuggestions} from '~hooks/useSuggestions';
import {toSingleLine} from '~utils/text';

const COLOR_FIELDS = ['matColor', 'innerMatColor'];

const SOURCE_FIELDS = {
  room: ['room'],
  project: ['project'],
  matColor: COLOR_FIELDS,
  innerMatColor: COLOR_FIELDS,
};

const NameField = ({name, placeholder, hint}) => {
  const {inputs, changeInput} = useFormContext();
  const suggestions = useNameSuggestions(SOURCE_FIELDS[name], inputs[name]);
  return (
    <>
      <FieldInput name={name} placeholder={placeholder} hint={hint} />
      {suggestions.length > 0 && (
        <ScrollRow role="group" aria-label="Suggestions">
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={toSingleLine(suggestion)}
              onPress={() => changeInput(name, suggestion)}
            />
          ))}
        </ScrollRow>
      )}
    </>
  );
};

export default NameField;
