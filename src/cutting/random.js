/**
 * The Park-Miller generator with a fixed seed. Its products stay below 2^53,
 * so every JavaScript engine returns the same sequence.
 */

const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const SEED = 123456789;

/** Returns a function that returns the next number in the interval (0, 1). */
export function createRandom() {
  let state = SEED;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
