// Pinning and deleting the entries of the open clipboard panel.

import {getPanelItems} from '../panelGrid.js';
import {createTransition} from '../transition.js';

function findClip({panel}, itemIndex) {
  return panel?.type === 'clipboard' ? getPanelItems(panel)[itemIndex] : null;
}

export function toggleClipPin(state, {itemIndex}) {
  const clip = findClip(state, itemIndex);
  return clip
    ? createTransition(state, {
        type: 'setClipPinned',
        id: clip.id,
        pinned: !clip.pinned,
      })
    : createTransition(state);
}

export function deleteClip(state, {itemIndex}) {
  const clip = findClip(state, itemIndex);
  return clip
    ? createTransition(state, {type: 'deleteClipEntry', id: clip.id})
    : createTransition(state);
}
