import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import {getToneNumber, isToneMark} from '../../engine/zhuyin/symbols.js';
import useInputState from '../../store/useInputState.js';
import TargetView from '../touch/TargetView.js';
import useTouchState from '../touch/useTouchState.js';
import SoftKeycap from './SoftKeycap.js';

/** Returns what TalkBack reads for the key and for its long press. */
function describeFace(face, t) {
  if (face.symbols) {
    const names = face.symbols.map(symbol =>
      isToneMark(symbol) ? t(`tones.${getToneNumber(symbol)}`) : symbol,
    );
    return {
      label: [...names, face.letter].join(', '),
      longPressLabel: names[1],
    };
  }
  const stringKey = face.descriptionKey ?? face.labelKey;
  return {
    label: stringKey ? t(stringKey) : face.label,
    longPressLabel: face.hintIcon ? t('keys.inputMethod') : face.hint,
  };
}

/** Each key subscribes to its own face and pressed state, so the grid never re-renders on a press. */
export default function SoftKey({softKey}) {
  const {t} = useTranslation('keyboard');
  const face = useInputState(useShallow(softKey.getFace));
  const isPressed = useTouchState(
    state => state.pressedTarget?.id === softKey.id,
  );

  return (
    <TargetView target={softKey} {...describeFace(face, t)}>
      <SoftKeycap softKey={softKey} face={face} isPressed={isPressed} />
    </TargetView>
  );
}
