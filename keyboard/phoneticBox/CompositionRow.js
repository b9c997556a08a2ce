import useInputState from '../../store/useInputState.js';
import {measureComposition} from './fitComposition.js';
import {PAGE_ARROW_WIDTH} from './PageArrow.js';
import PageIndicator, {PAGE_NUMBER_WIDTH} from './PageIndicator.js';
import PhoneticBox, {BOX_SPACING} from './PhoneticBox.js';

/** The top row of the strip while composing. A long composition hides the page arrows. */
export default function CompositionRow({width}) {
  const symbols = useInputState(state => state.symbols);
  const pinyin = useInputState(state => state.pinyin);
  const pageCount = useInputState(state => state.pageCount);
  const hasPages = pageCount > 1;
  const boxWidth = width - (hasPages ? PAGE_NUMBER_WIDTH : 0);
  const spareWidth =
    boxWidth - BOX_SPACING - measureComposition({symbols, pinyin});

  return (
    <>
      <PhoneticBox symbols={symbols} pinyin={pinyin} width={boxWidth} />
      {hasPages && (
        <PageIndicator
          pageCount={pageCount}
          hasArrows={spareWidth >= 2 * PAGE_ARROW_WIDTH}
        />
      )}
    </>
  );
}
