import {useState} from 'react';
import {buildDocument} from '~estimate/documents';
import {splitText} from '~utils/splitText';
import useSettings from './useSettings';
import useTotals from './useTotals';

// More than a phone screen of monospaced text.
const BLOCK_LENGTH = 2000;

/**
 * Returns the `text` of `documentType`, dated when the screen opened, and the
 * same text as `blocks` for a virtualized preview.
 */
const useDocument = documentType => {
  const format = useSettings();
  const {totals, projectName} = useTotals();
  const [date] = useState(() => new Date());

  const text = buildDocument(documentType, totals, {format, date, projectName});
  const blocks = splitText(text, BLOCK_LENGTH).map((part, index, parts) => ({
    key: `${documentType}:${index}`,
    text: part,
    isFirst: index === 0,
    isLast: index === parts.length - 1,
  }));

  return {text, blocks};
};

export default useDocument;
