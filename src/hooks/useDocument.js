import {useState} from 'react';
import {buildDocument} from '~estimate/documents';
import {splitText} from '~utils/splitText';
import useSettings from './useSettings';
import useTotals from './useTotals';

// More than a phone screen of monospaced text.
const BLOCK_LENGTH = 2000;
const INITIAL_PREVIEW_LENGTH = 4 * BLOCK_LENGTH;

/**
 * Provides `documentType`, dated when the screen opened. `blocks` holds the
 * start of a long text until `extendPreview()` is called; `getParts(maxLength)`
 * always returns all of it.
 */
const useDocument = documentType => {
  const format = useSettings();
  const {totals, projectName} = useTotals();
  const [date] = useState(() => new Date());
  const [extendedType, setExtendedType] = useState(null);

  const buildText = previewLength =>
    buildDocument(documentType, totals, {
      format,
      date,
      projectName,
      previewLength,
    });

  const preview = buildText(
    extendedType === documentType ? Infinity : INITIAL_PREVIEW_LENGTH,
  );
  const blocks = splitText(preview, BLOCK_LENGTH).map((text, index, parts) => ({
    key: `${documentType}:${index}`,
    text,
    isFirst: index === 0,
    isLast: index === parts.length - 1,
  }));

  return {
    blocks,
    extendPreview: () => setExtendedType(documentType),
    getParts: maxLength => splitText(buildText(Infinity), maxLength),
  };
};

export default useDocument;
