/**
 * ChoiceField: the labelled radio chips of a choice field of the form.
 *
 * Props:
 *   name      the field's key in the form
 *   onChange  (value) => void; by default it edits the form's input
 */
import {StyleSheet, View} from 'react-native';
import {Caption, ChoiceGroup} from '~components/Common';
import {useFormContext} from '~context/FormContext';

const ChoiceField = ({name, onChange}) => {
  const {fields, inputs, changeInput} = useFormContext();
  const {label, options} = fields[name];
  return (
    <View style={styles.field}>
      <Caption>{label}</Caption>
      <ChoiceGroup
        label={label}
        options={options}
        value={inputs[name]}
        onChange={onChange ?? (value => changeInput(name, value))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 4},
});

export default ChoiceField;
