// The symbols, clipboard and candidate grids. A panel is
// `{type, tabs: [{id, items}], tabIndex, focusedIndex, errorCode}`, and every
// item has `text`.

import {canLearn} from '../inputState.js';
import {
  getBlockSize,
  getBlockStartIndex,
  getColumnCount,
  getPanelItems,
  MAX_RECENT_SYMBOL_COUNT,
} from '../panelGrid.js';
import {getSymbolCategories} from '../symbols/symbolCategories.js';
import {chainTransition, createTransition} from '../transition.js';
import {appendToExpression} from './calculation.js';
import {commitCandidate, runAfterCommit} from './commit.js';
import {commitText} from './host.js';

/** The symbols panel of the calculator: some phones have no key for / or brackets. */
const OPERATOR_TABS = [
  {id: 'maths', items: [...'+-*/().'].map(text => ({text}))},
];

function createSymbolTabs({isDeviceLocked}, {apiLevel, settings}) {
  const recentSymbols = isDeviceLocked ? [] : settings.recentSymbols;
  return getSymbolCategories({apiLevel, recentSymbols})
    .filter(({items}) => items.length > 0)
    .map(({id, items}) => ({id, items: items.map(text => ({text}))}));
}

function createClipboardTabs({clips}) {
  return ['history', 'favourites'].map(id => ({id, items: clips[id]}));
}

/** Passwords and addresses start on the ASCII tab: ！ looks too much like !. */
function showPanel(state, type, tabs) {
  const asciiTabIndex = tabs.findIndex(({id}) => id === 'ascii');
  const tabIndex = state.field.startsInEnglish ? Math.max(asciiTabIndex, 0) : 0;
  return createTransition({
    ...state,
    panel: {type, tabs, tabIndex, focusedIndex: 0, errorCode: null},
  });
}

function openCandidateGrid(state) {
  const conversion = state.composition?.conversion;
  if (!conversion?.candidateCount) {
    return createTransition(state);
  }
  const items = conversion.getCandidates(0, conversion.candidateCount);
  return showPanel(state, 'candidates', [{id: 'candidates', items}]);
}

/** The tabs are a snapshot, so the recent symbols do not move while the panel is open. */
export function openPanel(state, {panelType}, context) {
  if (panelType === 'candidates') {
    return openCandidateGrid(state);
  }
  if (panelType === 'symbols' && state.calculation) {
    return showPanel(state, panelType, OPERATOR_TABS);
  }
  if (panelType === 'clipboard' && state.isDeviceLocked) {
    return createTransition(state);
  }
  const tabs =
    panelType === 'clipboard'
      ? createClipboardTabs(context)
      : createSymbolTabs(state, context);
  return runAfterCommit(state, context, nextState =>
    showPanel(nextState, panelType, tabs),
  );
}

export function closePanel(state) {
  return createTransition({...state, panel: null});
}

/** Applies `changes` to the open panel, clears its old error and clamps its focus. */
function updatePanel(state, changes) {
  const panel = {...state.panel, errorCode: null, ...changes};
  const lastIndex = getPanelItems(panel).length - 1;
  const focusedIndex = Math.max(0, Math.min(panel.focusedIndex, lastIndex));
  return createTransition({...state, panel: {...panel, focusedIndex}});
}

/** `errorCode` is why the clipboard refused a pin or a deletion. */
export function refreshClipboardPanel(state, {errorCode = null}, context) {
  return state.panel?.type === 'clipboard'
    ? updatePanel(state, {tabs: createClipboardTabs(context), errorCode})
    : createTransition(state);
}

export function selectPanelTab(state, {tabIndex}) {
  return state.panel?.tabs[tabIndex]
    ? updatePanel(state, {tabIndex, focusedIndex: 0})
    : createTransition(state);
}

function wrapIndex(index, count) {
  return (index + count) % count;
}

export function cyclePanelTab(state, {delta}) {
  const {tabs, tabIndex} = state.panel;
  return selectPanelTab(state, {
    tabIndex: wrapIndex(tabIndex + delta, tabs.length),
  });
}

export function cyclePanelBlock(state, {delta}) {
  const {panel} = state;
  const blockSize = getBlockSize(panel);
  const blockCount = Math.ceil(getPanelItems(panel).length / blockSize) || 1;
  const blockIndex = getBlockStartIndex(panel) / blockSize;
  return updatePanel(state, {
    focusedIndex: wrapIndex(blockIndex + delta, blockCount) * blockSize,
  });
}

export function movePanelFocus(state, {direction}) {
  const columnCount = getColumnCount(state.panel);
  const deltas = {Left: -1, Right: 1, Up: -columnCount, Down: columnCount};
  return updatePanel(state, {
    focusedIndex: state.panel.focusedIndex + deltas[direction],
  });
}

function insertSymbol(state, symbol, context) {
  const commit = commitText(state, symbol);
  if (!canLearn(state, context)) {
    return commit;
  }
  const recentSymbols = [
    ...new Set([symbol, ...context.settings.recentSymbols]),
  ].slice(0, MAX_RECENT_SYMBOL_COUNT);
  return createTransition(commit.state, ...commit.effects, {
    type: 'updateSettings',
    changes: {recentSymbols},
  });
}

/** Inserts an item and closes the panel. `keepsSymbolsOpen` allows a run of symbols. */
export function selectPanelItem(state, {itemIndex, keepsSymbolsOpen}, context) {
  const item = state.panel && getPanelItems(state.panel)[itemIndex];
  if (!item) {
    return createTransition(state);
  }
  if (state.panel.type === 'candidates') {
    return commitCandidate(state, item, context);
  }
  if (state.panel.type === 'clipboard') {
    return commitText({...state, panel: null}, item.text);
  }
  if (state.calculation) {
    return appendToExpression(state, item.text);
  }
  const insertion = insertSymbol(state, item.text, context);
  return keepsSymbolsOpen ? insertion : chainTransition(insertion, closePanel);
}
