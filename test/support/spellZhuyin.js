import {findSymbolKey, getLayout} from '../../engine/zhuyin/layouts.js';

/** Returns the key script that types `zhuyin`, pausing between symbols that share a key. */
export function spellZhuyin(zhuyin) {
  const layout = getLayout('dachen26');
  const keys = [...zhuyin.replaceAll(' ', '')].map(symbol =>
    findSymbolKey(layout, symbol),
  );
  return keys
    .flatMap(({letter, pressCount}, index) => [
      ...(letter === keys[index - 1]?.letter ? ['wait:1600'] : []),
      ...Array(pressCount).fill(letter),
    ])
    .join(' ');
}
