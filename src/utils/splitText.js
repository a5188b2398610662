const HIGH_SURROGATE = /[\ud800-\udbff]/;

/**
 * Splits `text` into parts of at most `maxLength` UTF-16 units. It splits at a
 * line break, which is dropped, unless one line is longer than `maxLength`.
 */
export const splitText = (text, maxLength) => {
  const parts = [];
  let start = 0;
  while (text.length - start > maxLength) {
    const limit = start + maxLength;
    const breakIndex = text.lastIndexOf('\n', limit);
    if (breakIndex > start) {
      parts.push(text.slice(start, breakIndex));
      start = breakIndex + 1;
    } else {
      const end = HIGH_SURROGATE.test(text[limit - 1]) ? limit - 1 : limit;
      parts.push(text.slice(start, end));
      start = end;
    }
  }
  return [...parts, text.slice(start)];
};
