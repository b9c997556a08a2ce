import {isCharacterKey} from '../input/devices/bindings.js';
import {findSymbolKey, getLayout} from '../zhuyin/layouts.js';

const MS_PER_MINUTE = 60000;

function countRequiredPresses({drills, singleTapOn}) {
  return drills
    .flatMap(drill => [...drill.symbols])
    .map(symbol =>
      singleTapOn ? 1 : findSymbolKey(getLayout('dachen26'), symbol).pressCount,
    )
    .reduce((sum, pressCount) => sum + pressCount);
}

/**
 * Scores a finished lesson from its `keyPresses`, each `{key, eventTime}`.
 * Accuracy is the symbol presses required, as a percentage of those made.
 */
export function scoreLesson(lesson, keyPresses) {
  const characterCount = lesson.drills
    .map(drill => drill.hanzi)
    .join('').length;
  const durationMs =
    keyPresses.length > 1
      ? keyPresses.at(-1).eventTime - keyPresses[0].eventTime
      : 0;
  const symbolPressCount = keyPresses.filter(({key}) =>
    isCharacterKey(key),
  ).length;

  return {
    charactersPerMinute:
      durationMs > 0
        ? Math.round((characterCount * MS_PER_MINUTE) / durationMs)
        : 0,
    accuracy: Math.round(
      100 * Math.min(1, countRequiredPresses(lesson) / symbolPressCount),
    ),
  };
}
