import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Tracks the field that the keyboard is editing and moves focus through
 * `fieldOrder`, skipping fields that are not mounted. `actions` is a value for
 * FieldFocusContext.
 */
const useFieldFocus = fieldOrder => {
  const inputsRef = useRef(new Map());
  const [activeField, setActiveField] = useState(null);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => setActiveField(null)),
      // On Android a field keeps focus when Back closes the keyboard, so
      // reopening the keyboard fires no focus event.
      Keyboard.addListener('keyboardDidShow', () => {
        const focused = [...inputsRef.current].find(([, input]) =>
          input.isFocused(),
        );
        setActiveField(focused?.[0] ?? null);
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  /** Returns a function that unregisters `input`. */
  const registerInput = (name, input) => {
    inputsRef.current.set(name, input);
    return () => {
      inputsRef.current.delete(name);
      setActiveField(current => (current === name ? null : current));
    };
  };

  const focusField = name => inputsRef.current.get(name).focus();

  const closeKeyboard = () => {
    Keyboard.dismiss();
    setActiveField(null);
  };

  const focusNextField = name => {
    const nextName = fieldOrder
      .slice(fieldOrder.indexOf(name) + 1)
      .find(candidate => inputsRef.current.has(candidate));
    if (nextName) {
      focusField(nextName);
    } else {
      closeKeyboard();
    }
  };

  const actions = {
    registerInput,
    activateField: setActiveField,
    focusField,
    focusNextField,
  };

  return {activeField, actions};
};

export default useFieldFocus;
