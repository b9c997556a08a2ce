import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CARD_RADIUS, SCREEN_PADDING} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import {ADD_BUTTON_CLEARANCE} from './AddButton.js';
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import LiveRegion from './LiveRegion.js';

const UNDO_TIMEOUT_MS = 8000;

/** Floats beside the add button. Give it a new `key` to restart its timeout. */
export default function UndoBar({message, onUndo, onTimeout}) {
  const {t} = useTranslation();
  const colors = useTheme();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <LiveRegion style={[styles.bar, {backgroundColor: colors.key}]}>
      <AppText variant="label" numberOfLines={2} style={styles.message}>
        {message}
      </AppText>
      <AppButton variant="text" label={t('undo')} onPress={() => onUndo()} />
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    bottom: SCREEN_PADDING,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
    flexDirection: 'row',
    left: SCREEN_PADDING,
    minHeight: 56,
    paddingLeft: 14,
    paddingRight: 4,
    position: 'absolute',
    right: ADD_BUTTON_CLEARANCE,
  },
  message: {flex: 1},
});
