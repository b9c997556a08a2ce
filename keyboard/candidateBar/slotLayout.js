import {fitAlternative, fitText} from '../text/fitText.js';
import {estimateEms} from '../text/textWidth.js';

const BAR_PADDING = 4;
const SLOT_PADDING = 6;
const MIN_SLOT_PADDING = 3;
const MIN_SLOT_WIDTH = 46;
/** Slot 1 has the longest key hint. */
const MIN_FIRST_SLOT_WIDTH = 66;
const FONT_SIZES = [21, 19, 17];

/** When the texts do not fit, slot 1 may be this many times as wide as any other. */
const FIRST_SLOT_WEIGHT = 2;

function getSum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

function measureSlots(candidates, fontSize) {
  return candidates.map(({text}, index) =>
    Math.max(
      index === 0 ? MIN_FIRST_SLOT_WIDTH : MIN_SLOT_WIDTH,
      Math.ceil(estimateEms(text) * fontSize) + 2 * SLOT_PADDING,
    ),
  );
}

/** Weighted max-min fair sharing: narrow slots keep their width, and wide ones divide the rest. */
function shrinkSlots(naturalWidths, availableWidth) {
  const slots = naturalWidths.map((width, index) => ({
    width,
    weight: index === 0 ? FIRST_SLOT_WEIGHT : 1,
  }));
  const narrowestFirst = [...slots].sort(
    (a, b) => a.width / a.weight - b.width / b.weight,
  );
  let remainingWidth = availableWidth;
  let remainingWeight = getSum(slots.map(({weight}) => weight));

  for (const slot of narrowestFirst) {
    slot.width = Math.min(
      slot.width,
      (remainingWidth * slot.weight) / remainingWeight,
    );
    remainingWidth -= slot.width;
    remainingWeight -= slot.weight;
  }
  return slots.map(({width}) => width);
}

/** Slots are equal columns whenever that fits, so that they stay still from key to key. */
function distributeWidth(naturalWidths, availableWidth) {
  const columnWidth = availableWidth / naturalWidths.length;
  if (naturalWidths.every(width => width <= columnWidth)) {
    return naturalWidths.map(() => columnWidth);
  }
  const spareWidth = availableWidth - getSum(naturalWidths);
  return spareWidth >= 0
    ? naturalWidths.map(width => width + spareWidth / naturalWidths.length)
    : shrinkSlots(naturalWidths, availableWidth);
}

/** Returns a touch target for each candidate, with its `frame` and the `fittedText` to draw. */
export function layOutSlots(candidates, {width, height}) {
  const availableWidth = width - 2 * BAR_PADDING;
  const maxFontSize =
    FONT_SIZES.find(
      fontSize => getSum(measureSlots(candidates, fontSize)) <= availableWidth,
    ) ?? FONT_SIZES.at(-1);
  const widths = distributeWidth(
    measureSlots(candidates, maxFontSize),
    availableWidth,
  );
  const isFontReduced = maxFontSize < FONT_SIZES[0];

  function fitSlotText(text, slotIndex) {
    const limits = {
      width: widths[slotIndex] - 2 * MIN_SLOT_PADDING,
      maxFontSize,
    };
    return slotIndex === 0
      ? fitText(text, limits)
      : fitAlternative(text, candidates[0].text, limits);
  }

  return candidates.map(({text, isLearned}, slotIndex) => ({
    id: `candidate-${slotIndex}`,
    slotIndex,
    text,
    fittedText: fitSlotText(text, slotIndex),
    hasDivider: isFontReduced && slotIndex > 1,
    frame: {
      left: BAR_PADDING + getSum(widths.slice(0, slotIndex)),
      top: 0,
      width: widths[slotIndex],
      height,
    },
    ignoresDrags: true,
    action: {type: 'selectCandidate', slotIndex},
    longPressAction: isLearned ? {type: 'requestForget', slotIndex} : null,
  }));
}
