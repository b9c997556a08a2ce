// Derives what the keyboard draws from the engine's state.

import memoizeOne from 'memoize-one';
import {CALCULATOR_PREFIX} from '../../engine/input/commands/calculation.js';
import {getPageCount} from '../../engine/input/commands/composition.js';
import {getSelectionHints} from '../../engine/input/devices/profiles.js';
import {
  canLearn,
  getBarCandidates,
  getMode,
  hasSelectionKeys,
} from '../../engine/input/inputState.js';
import {canBindingSelect} from '../../engine/input/keys/selectionKeys.js';
import {getHardwareLayoutId} from '../../engine/input/keys/zhuyinKeys.js';
import {getModifierStatus} from '../../engine/input/modifiers.js';
import {getOutputText} from '../../engine/input/outputScript.js';
import {
  getBlockStartIndex,
  getColumnCount,
  getHintKeys,
  getPanelItems,
} from '../../engine/input/panelGrid.js';

const NO_SYMBOLS = [];

function getErrorCode({composition, calculation}) {
  if (composition && !composition.conversion.isValid) {
    return 'invalidReading';
  }
  return calculation?.hasError ? 'calculation' : null;
}

function describeCandidates(candidates, script, canForget) {
  return candidates.map(candidate => ({
    text: getOutputText(candidate, script),
    isLearned: canForget && Boolean(candidate.isLearned),
  }));
}

function describeHints(profile, isShown, isCalculating, layoutId) {
  return getSelectionHints(profile).map(bindings =>
    bindings.filter(
      binding => isShown && canBindingSelect(binding, isCalculating, layoutId),
    ),
  );
}

function describePanel(panel, script, hasKeyHints) {
  const {type, tabs, tabIndex, focusedIndex, errorCode} = panel;
  const hintKeys = hasKeyHints ? getHintKeys(panel) : [];
  const blockStartIndex = getBlockStartIndex(panel);
  const items = getPanelItems(panel).map((item, itemIndex) => ({
    text: type === 'candidates' ? getOutputText(item, script) : item.text,
    id: item.id,
    pinned: item.pinned,
    keyHint: hintKeys[itemIndex - blockStartIndex],
  }));
  return {
    type,
    tabIds: tabs.map(({id}) => id),
    tabIndex,
    items,
    focusedIndex,
    columnCount: getColumnCount(panel),
    hasKeyHints,
    errorCode,
  };
}

/** Returns `selectView(state, context)`, whose unchanged parts keep their identity. */
export function createViewSelector() {
  const selectCandidates = memoizeOne(describeCandidates);
  const selectHints = memoizeOne(describeHints);
  const selectPanel = memoizeOne(describePanel);
  const selectModifiers = memoizeOne((shift, alt, sym) => ({shift, alt, sym}));

  return function selectView(state, context) {
    const {settings, profile, hasKeyConsumer} = context;
    const {composition, calculation, panel, modifiers} = state;
    const {hasHardwareKeyboard} = state;
    const hasKeyHints = hasHardwareKeyboard && !hasKeyConsumer;
    return {
      mode: getMode(state),
      language: state.language,
      symbols: composition?.conversion.symbols ?? NO_SYMBOLS,
      pinyin: composition?.conversion.pinyin ?? '',
      expressionText: calculation
        ? `${CALCULATOR_PREFIX} ${calculation.displayText}`.trimEnd()
        : '',
      errorCode: getErrorCode(state),
      candidates: selectCandidates(
        getBarCandidates(state),
        settings.script,
        canLearn(state, context),
      ),
      isPredicting: state.predictions.length > 0,
      pageIndex: composition?.pageIndex ?? 0,
      pageCount: composition ? getPageCount(composition) : 0,
      selectionHints: selectHints(
        profile,
        hasKeyHints && hasSelectionKeys(state, settings),
        Boolean(calculation),
        getHardwareLayoutId(context),
      ),
      modifiers: selectModifiers(
        getModifierStatus(modifiers, 'Shift'),
        getModifierStatus(modifiers, 'Alt'),
        getModifierStatus(modifiers, 'Sym'),
      ),
      panel: panel && selectPanel(panel, settings.script, hasKeyHints),
      field: state.field,
      profile,
      hasHardwareKeyboard,
      isDeviceLocked: state.isDeviceLocked,
      hasKeyConsumer,
    };
  };
}

/** Returns the text of the phonetic box in `view`, such as `ㄓㄨ [zhu]`. */
export function getPhoneticText({mode, symbols, pinyin, expressionText}) {
  return mode === 'composing'
    ? `${symbols.join('')} [${pinyin}]`
    : expressionText;
}
