import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useServices from '../../hooks/useServices.js';
import StripButton from '../controls/StripButton.js';

export const PAGE_ARROW_WIDTH = 28;

/** `delta` is -1 for the previous page and 1 for the next. */
function PageArrow({delta, disabled}) {
  const {t} = useTranslation('keyboard');
  const {inputController} = useServices();

  return (
    <StripButton
      icon={delta < 0 ? 'chevron-left' : 'chevron-right'}
      color="text"
      label={t(delta < 0 ? 'pages.previous' : 'pages.next')}
      disabled={disabled}
      onPress={() => inputController.turnPage(delta)}
      style={styles.arrow}
    />
  );
}

export default memo(PageArrow);

const styles = StyleSheet.create({arrow: {width: PAGE_ARROW_WIDTH}});
