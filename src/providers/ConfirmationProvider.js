/** Holds the open confirmation request, which ConfirmationDialog renders. */
import {createContext, useContext, useState} from 'react';

const RequestConfirmationContext = createContext(null);
const OpenConfirmationContext = createContext(null);

export const ConfirmationProvider = ({children}) => {
  const [confirmation, setConfirmation] = useState(null);

  const requestConfirmation = options =>
    new Promise(resolve => {
      const onAnswer = isConfirmed => {
        setConfirmation(null);
        resolve(isConfirmed);
      };
      setConfirmation({...options, onAnswer});
    });

  return (
    <RequestConfirmationContext value={requestConfirmation}>
      <OpenConfirmationContext value={confirmation}>
        {children}
      </OpenConfirmationContext>
    </RequestConfirmationContext>
  );
};

/**
 * Returns `requestConfirmation({title, message, confirmLabel, cancelLabel?,
 * confirmVariant?})`, which resolves to true if the user confirms.
 */
export const useConfirmation = () => useContext(RequestConfirmationContext);

export const useOpenConfirmation = () => useContext(OpenConfirmationContext);
