/**
 * Holds the current toast message, which ToastHost renders, and the number of
 * open overlays, which decides where it renders.
 */
import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const MESSAGE_TIMEOUT_MS = 2500;
const ERROR_TIMEOUT_MS = 5000;

const ToastActionsContext = createContext(null);
const ToastStateContext = createContext(null);

export const ToastProvider = ({children}) => {
  const [message, setMessage] = useState(null);
  const [overlayCount, setOverlayCount] = useState(0);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = message.isError ? ERROR_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timerId = setTimeout(() => setMessage(null), timeout);
    return () => clearTimeout(timerId);
  }, [message]);

  const actions = {
    showToast: text => setMessage({text, isError: false}),
    showErrorToast: text => setMessage({text, isError: true}),
    hideToast: text =>
      setMessage(current => (current?.text === text ? null : current)),
    registerOverlay: () => {
      setOverlayCount(count => count + 1);
      return () => setOverlayCount(count => count - 1);
    },
  };

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={{message, hasOverlay: overlayCount > 0}}>
        {children}
      </ToastStateContext>
    </ToastActionsContext>
  );
};

export const useToasts = () => useContext(ToastActionsContext);

export const useToastState = () => useContext(ToastStateContext);
