import {createContext, useContext} from 'react';

/** `{fields, inputs, errors, settings, changeInput, saveEdits?}` */
export const FormContext = createContext(null);

/** `{registerInput, activateField, focusField, focusNextField}` */
export const FieldFocusContext = createContext(null);

export const useFormContext = () => useContext(FormContext);

export const useFieldFocusContext = () => useContext(FieldFocusContext);
