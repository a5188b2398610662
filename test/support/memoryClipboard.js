/** Returns an in-memory clipboard. While `shouldFail` is true, setString throws. */
export const createMemoryClipboard = () => {
  const clipboard = {
    text: null,
    shouldFail: false,
    setString: text => {
      if (clipboard.shouldFail) {
        throw new Error('setString failed: shouldFail is set');
      }
      clipboard.text = text;
    },
  };
  return clipboard;
};
