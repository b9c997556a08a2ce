import {refreshClipboardPanel} from './commands/panel.js';
import {runCommand} from './commands/runCommand.js';
import {
  refreshCandidates,
  recoverFromError,
  resetInput,
  revertCommit,
  updateSession,
} from './commands/session.js';
import {trackMotion} from './commands/swipes.js';
import {expectReports, trackSelection} from './cursorTracking.js';
import {reduceHardwareKey} from './keys/hardwareKeys.js';
import {reduceSoftCharacter, reduceSoftKey} from './keys/softKeys.js';

const EVENT_REDUCERS = {
  key: reduceHardwareKey,
  softKey: reduceSoftKey,
  character: reduceSoftCharacter,
  motion: trackMotion,
  selection: trackSelection,
  session: updateSession,
  recoverFromError,
  resetInput,
  revertCommit,
  refreshCandidates,
  refreshClipboardPanel,
};

/**
 * The input state machine. keys/ decides which command a key stands for, and
 * commands/ carries it out. An event that is not listed above is itself a
 * command, such as a tap on a candidate.
 *
 * `context` is `{settings, profile, converter, clips, apiLevel, isPractice}`;
 * `converter` is null when the lexicon is unavailable.
 *
 * Returns `{state, effects}`. An effect is an operation of the native protocol,
 * or one of recordCommit, forgetWord, setClipPinned, deleteClipEntry,
 * updateSettings and sendMessage.
 */
export function reduceInput(state, event, context) {
  const reduceEvent = EVENT_REDUCERS[event.type] ?? runCommand;
  return expectReports(reduceEvent(state, event, context), event.eventTime);
}
