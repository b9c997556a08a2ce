/** Stands in for expo-clipboard. As on the phone, the input method sees what it copies. */
export function createFakeSystemClipboard(imeModule) {
  return {
    async writeText(text) {
      imeModule.simulator.copyText(text);
    },
  };
}
