import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useBindingLabel from '../../hooks/useBindingLabel.js';
import useInputState from '../../store/useInputState.js';
import TargetView from '../touch/TargetView.js';
import useTouchState from '../touch/useTouchState.js';
import SlotFace from './SlotFace.js';

export default function CandidateSlot({slot}) {
  const {t} = useTranslation('keyboard');
  const formatBinding = useBindingLabel();
  const isPredicting = useInputState(state => state.isPredicting);
  const bindings = useInputState(state => state.selectionHints[slot.slotIndex]);
  const hint = useMemo(
    () => bindings.map(formatBinding).join(' · '),
    [bindings, formatBinding],
  );
  const isPressed = useTouchState(state => state.pressedTarget?.id === slot.id);

  return (
    <TargetView
      target={slot}
      label={slot.text}
      longPressLabel={slot.longPressAction && t('forget.confirm')}>
      <SlotFace
        slot={slot}
        hint={hint}
        isPreferred={slot.slotIndex === 0 && !isPredicting}
        isPressed={isPressed}
      />
    </TargetView>
  );
}
