import {endMultiTap} from '../multiTap.js';
import {createTransition} from '../transition.js';
import {commitCalculation} from './calculation.js';
import {deleteClip, toggleClipPin} from './clips.js';
import {commitBareSymbols, withBoxCommitted} from './commit.js';
import {turnPage} from './composition.js';
import {
  clearBox,
  deleteFromBox,
  insertLineBreak,
  pasteClip,
  sendMessage,
  typeCharacter,
} from './editing.js';
import {
  deleteHostCharacter,
  forwardKey,
  performEnterAction,
  performMenuAction,
  sendHostKey,
} from './host.js';
import {toggleCalculator, toggleLanguage, toggleScript} from './modes.js';
import {
  closePanel,
  cyclePanelBlock,
  cyclePanelTab,
  movePanelFocus,
  openPanel,
  selectPanelItem,
  selectPanelTab,
} from './panel.js';
import {
  forgetCandidate,
  selectCandidate,
  selectWithSpace,
} from './selection.js';
import {applySwipe} from './swipes.js';
import {typeZhuyin} from './zhuyin.js';

const COMMAND_REDUCERS = {
  ignoreKey: state => createTransition(state),

  typeZhuyin,
  typeCharacter,
  deleteFromBox,
  clearBox,
  commitBareSymbols,
  commitCalculation,

  selectCandidate,
  selectWithSpace,
  forgetCandidate,
  turnPage,
  applySwipe,

  toggleScript,
  toggleCalculator,
  toggleLanguage: withBoxCommitted(toggleLanguage),

  openPanel,
  closePanel,
  selectPanelTab,
  selectPanelItem,
  cyclePanelTab,
  cyclePanelBlock,
  movePanelFocus,
  toggleClipPin,
  deleteClip,

  deleteHostCharacter,
  forwardKey,
  performEnterAction,
  performMenuAction,
  commitAndForwardKey: withBoxCommitted(forwardKey),
  sendHostKey: withBoxCommitted(sendHostKey),
  insertLineBreak: withBoxCommitted(insertLineBreak),
  pasteClip: withBoxCommitted(pasteClip),
  sendMessage: withBoxCommitted(sendMessage),
};

/** A command is `{type, ...parameters}`: what a key or a tap asks for. */
export function runCommand(state, command, context) {
  const nextState = command.type === 'typeZhuyin' ? state : endMultiTap(state);
  return COMMAND_REDUCERS[command.type](nextState, command, context);
}
