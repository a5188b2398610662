import {MAX_NAME_LENGTH} from '~config/limits';
import {toSingleLine, truncateText} from '~utils/text';

/** Returns the start of `cell` on one line, for use in a message. */
export const formatExcerpt = cell => {
  const line = toSingleLine(cell).trim();
  if (line.length <= MAX_NAME_LENGTH) {
    return line;
  }
  const excerpt = truncateText(line, MAX_NAME_LENGTH);
  return excerpt === line ? line : `${excerpt}…`;
};
