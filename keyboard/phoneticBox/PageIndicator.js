import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Touchable from '../../components/Touchable.js';
import useServices from '../../hooks/useServices.js';
import useInputState from '../../store/useInputState.js';
import StripButton from '../controls/StripButton.js';
import KeyboardText from '../text/KeyboardText.js';

export const PAGE_NUMBER_WIDTH = 42;
export const PAGE_ARROW_WIDTH = 28;

/** The page number, which opens all candidates, between optional arrows. */
export default function PageIndicator({pageCount, hasArrows}) {
  const {t} = useTranslation('keyboard');
  const {inputController} = useServices();
  const pageNumber = useInputState(state => state.pageIndex + 1);
  const text = `${pageNumber}/${pageCount}`;

  function renderArrow(icon, label, delta) {
    const targetPageNumber = pageNumber + delta;
    return (
      <StripButton
        icon={icon}
        color="text"
        label={label}
        disabled={targetPageNumber < 1 || targetPageNumber > pageCount}
        onPress={() => inputController.turnPage(delta)}
        style={styles.arrow}
      />
    );
  }

  return (
    <>
      {hasArrows && renderArrow('chevron-left', t('pages.previous'), -1)}
      <Touchable
        testID="pageIndicator"
        aria-label={t('pages.showAll', {pageNumber, pageCount})}
        onPress={() => inputController.openPanel('candidates')}
        style={styles.pageNumber}>
        <KeyboardText size={text.length > 5 ? 10 : 13} color="secondaryText">
          {text}
        </KeyboardText>
      </Touchable>
      {hasArrows && renderArrow('chevron-right', t('pages.next'), 1)}
    </>
  );
}

const styles = StyleSheet.create({
  arrow: {width: PAGE_ARROW_WIDTH},
  pageNumber: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: PAGE_NUMBER_WIDTH,
  },
});
