/**
 * FieldInput: the text input of one field of the enclosing FormScreen's form.
 *
 * Props:
 *   name  the field's key in the form
 *   hint, placeholder, multiline, accessory  as in TextField
 */
import {useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import {TextField} from '~components/Common';
import {useFieldFocusContext, useFormContext} from '~context/FormContext';

const KEYBOARD_TYPES = {
  text: 'default',
  count: 'number-pad',
  length: 'decimal-pad',
  price: 'decimal-pad',
  percentage: 'decimal-pad',
};

// With a returnKeyType, iOS adds its own toolbar above a number pad, where
// KeyboardBar already has Next.
const NUMBER_PAD_RETURN_KEY = Platform.OS === 'ios' ? undefined : 'next';

const FieldInput = ({name, hint, placeholder, multiline, accessory}) => {
  const {fields, inputs, errors, settings, changeInput, saveEdits} =
    useFormContext();
  const {registerInput, activateField, focusNextField} = useFieldFocusContext();
  const inputRef = useRef(null);
  const {kind, label} = fields[name];
  const suffixes = {length: settings.unit, percentage: '%'};
  const returnKeyType = kind === 'text' ? 'next' : NUMBER_PAD_RETURN_KEY;

  useEffect(() => registerInput(name, inputRef.current), [name, registerInput]);

  return (
    <TextField
      ref={inputRef}
      label={label}
      value={inputs[name]}
      error={errors[name]}
      hint={hint}
      placeholder={placeholder}
      prefix={kind === 'price' ? settings.currency : undefined}
      suffix={suffixes[kind]}
      accessory={accessory}
      multiline={multiline}
      keyboardType={KEYBOARD_TYPES[kind]}
      returnKeyType={multiline ? undefined : returnKeyType}
      submitBehavior={multiline ? 'newline' : 'submit'}
      onSubmitEditing={multiline ? undefined : () => focusNextField(name)}
      onChangeText={text => changeInput(name, text)}
      onFocus={() => activateField(name)}
      onBlur={saveEdits}
    />
  );
};

export default FieldInput;
