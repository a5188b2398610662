/**
 * The clipboard and the share sheet as export targets. A target has:
 *   sendText        (text) => Promise, which rejects on failure
 *   maxLength       the longest text that it takes at once
 *   verb, successMessage, errorMessage
 */
import {Platform} from 'react-native';

// Android passes text between processes through a shared buffer of about 1 MB.
// Past it the clipboard fails silently, and a share is copied several times.
const getMaxLength = androidMaxLength =>
  Platform.OS === 'android' ? androidMaxLength : Infinity;

export const createCopyTarget = clipboard => ({
  sendText: async text => clipboard.setString(text),
  maxLength: getMaxLength(200_000),
  verb: 'Copy',
  successMessage: 'Copied',
  errorMessage: 'Copy failed',
});

export const createShareTarget = share => ({
  sendText: async message => share.share({message}),
  maxLength: getMaxLength(50_000),
  verb: 'Share',
  // Android reports success as soon as the chooser opens.
  successMessage: null,
  errorMessage: "Couldn't share. Try Copy.",
});
