import {findLayoutKey, getLayout} from '../../zhuyin/layouts.js';

export const FOUR_ROW_LAYOUT_ID = 'dachen';
const THREE_ROW_LAYOUT_ID = 'dachen26';

/** The four-row layout needs a digit row. */
export function getHardwareLayoutId({settings, profile}) {
  return profile.hasDigitRow ? settings.hardwareLayoutId : THREE_ROW_LAYOUT_ID;
}

export function isZhuyinKey(layoutId, key) {
  return Boolean(findLayoutKey(getLayout(layoutId), key));
}

/** Returns the typeZhuyin command of `key`, or null if the layout has no symbol there. */
export function resolveZhuyinKey(
  {key, eventTime, isLongPress},
  layoutId,
  settings,
) {
  const layoutKey = findLayoutKey(getLayout(layoutId), key);
  if (!layoutKey) {
    return null;
  }
  // Four-row keys have one symbol each, so single-tap mode has nothing to choose.
  const isSingleTap = settings.singleTapOn && layoutId !== FOUR_ROW_LAYOUT_ID;
  return {type: 'typeZhuyin', layoutKey, eventTime, isLongPress, isSingleTap};
}
