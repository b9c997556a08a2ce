import {createButton, createEditor, createWindowNodes} from './nodeTrees.js';

const LATE_BUTTON_DELAY_MS = 200;

function createChatNodes(buttonDescription) {
  return createWindowNodes([
    createEditor(),
    createButton({description: buttonDescription}),
  ]);
}

/** Each function gives a host app's nodes `elapsedMs` after the search began. */
export const HOST_SCREENS = {
  sendButton: () => createChatNodes('Send'),
  lateButton: elapsedMs =>
    createChatNodes(elapsedMs < LATE_BUTTON_DELAY_MS ? '語音訊息' : '傳送'),
  sendMoneyButton: () => createChatNodes('Send money'),
  noButton: () => createWindowNodes([createEditor()]),
};
