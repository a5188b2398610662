import {parseLength} from '~utils/parseLength';

/** Returns the length of valid `text`, in inches unless it names a unit. */
export const readLength = text => parseLength(text, 'in').value;

/** Returns the size of a text such as "16×20" or "21cm×29.7cm". */
export const readSize = text => {
  const [w, h] = text.split('×').map(readLength);
  return {w, h};
};
