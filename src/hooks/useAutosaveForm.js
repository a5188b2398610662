import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {createDraft, parseDraft, setDraftInput} from '~config/draft';
import {decodeRecord} from '~config/records';
import {useConfirmation} from '~providers/ConfirmationProvider';
import {useToasts} from '~providers/ToastProvider';
import {DISCARD_CONFIRMATION} from './useDiscardGuard';
import useSettings from './useSettings';

/**
 * Edits a stored `record` of `form`. Valid edits are passed to
 * `saveValues(values)` on blur, on Back and when the app leaves the
 * foreground; it resolves to true once they are stored. The result is a value
 * for FormContext.
 */
const useAutosaveForm = (form, record, saveValues) => {
  const navigation = useNavigation();
  const settings = useSettings();
  const {showErrorToast} = useToasts();
  const requestConfirmation = useConfirmation();
  const [hasFailedToLeave, setHasFailedToLeave] = useState(false);
  // Typed inputs that have not been stored, by field name.
  const [edits, setEdits] = useState({});

  const changeInput = (name, input) =>
    setEdits(current => ({...current, [name]: input}));

  const discardEdits = shouldDiscard =>
    setEdits(current =>
      Object.fromEntries(
        Object.entries(current).filter(entry => !shouldDiscard(...entry)),
      ),
    );

  const draft = Object.entries(edits).reduce(
    (current, [name, input]) => setDraftInput(current, name, input),
    createDraft(form, decodeRecord(form, record), settings),
  );
  const {values, errors} = parseDraft(form, draft, settings);

  /** Resolves to false only if a write fails. */
  const saveEdits = useLatestCallback(async () => {
    const names = Object.keys(edits).filter(name => !errors[name]);
    if (names.length === 0) {
      return true;
    }
    const isSaved = await saveValues(
      Object.fromEntries(names.map(name => [name, values[name]])),
    );
    if (isSaved) {
      // An input that changed during the write remains an edit.
      discardEdits((name, input) => !errors[name] && input === edits[name]);
    }
    return isSaved;
  });

  /** After a second failure the user may discard, so the screen can be left. */
  const saveBeforeLeaving = async () => {
    if (await saveEdits()) {
      return true;
    }
    setHasFailedToLeave(true);
    return hasFailedToLeave && requestConfirmation(DISCARD_CONFIRMATION);
  };

  usePreventRemove(Object.keys(edits).length > 0, async ({data}) => {
    if (!(await saveBeforeLeaving())) {
      return;
    }
    const messages = Object.entries(errors).map(
      ([name, error]) => `${form.fields[name].label} not changed. ${error}.`,
    );
    if (messages.length > 0) {
      showErrorToast(messages.join('\n'));
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        saveEdits();
      }
    });
    return () => subscription.remove();
  }, [saveEdits]);

  return {
    fields: form.fields,
    inputs: draft.inputs,
    errors,
    settings,
    changeInput,
    saveEdits,
    discardEdits,
  };
};

export default useAutosaveForm;
