/**
 * A key run is one position of the phonetic box. It keeps the key's symbols and
 * the press count, so that the converter can try other splits of the presses.
 */
export function createKeyRun(keySymbols, pressCount = 1) {
  const symbol = keySymbols[(pressCount - 1) % keySymbols.length];
  return {symbol, keySymbols, pressCount};
}
