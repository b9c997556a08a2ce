import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Touchable from '../../components/Touchable.js';
import useServices from '../../hooks/useServices.js';
import useInputState from '../../store/useInputState.js';
import KeyboardText from '../text/KeyboardText.js';
import PageArrow from './PageArrow.js';

export const PAGE_NUMBER_WIDTH = 42;

/** The page number, which opens all candidates, between optional arrows. */
export default function PageIndicator({pageCount, hasArrows}) {
  const {t} = useTranslation('keyboard');
  const {inputController} = useServices();
  const pageNumber = useInputState(state => state.pageIndex + 1);
  const text = `${pageNumber}/${pageCount}`;

  return (
    <>
      {hasArrows && <PageArrow delta={-1} disabled={pageNumber === 1} />}
      <Touchable
        testID="pageIndicator"
        aria-label={t('pages.showAll', {pageNumber, pageCount})}
        onPress={() => inputController.openPanel('candidates')}
        style={styles.pageNumber}>
        <KeyboardText size={text.length > 5 ? 10 : 13} color="secondaryText">
          {text}
        </KeyboardText>
      </Touchable>
      {hasArrows && <PageArrow delta={1} disabled={pageNumber === pageCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  pageNumber: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: PAGE_NUMBER_WIDTH,
  },
});
