import {
  getLabels,
  isSendLabel,
  isSendViewId,
  isTransportCaption,
} from './sendLabels.js';

const MAX_ANCESTOR_LEVELS = 3;

// Lengths are in dp. A form's submit button is usually wider than the maximum.
const MIN_BUTTON_SIZE = 16;
const MAX_BUTTON_WIDTH = 140;
const MAX_BUTTON_HEIGHT = 96;
const MAX_GAP_BELOW_EDITOR = 32;
const MAX_GAP_BESIDE_EDITOR = 160;

/** Copies the nodes, adding `parent` and `children` to each. */
function linkNodes(snapshotNodes) {
  const nodes = snapshotNodes.map(node => ({...node, children: []}));
  for (const node of nodes) {
    node.parent = nodes[node.parentIndex];
    node.parent?.children.push(node);
  }
  return nodes;
}

/** `node` followed by its ancestors, nearest first. */
function getPathToRoot(node) {
  const path = [];
  for (let current = node; current; current = current.parent) {
    path.push(current);
  }
  return path;
}

function getDescendants(node) {
  return node.children.flatMap(child => [child, ...getDescendants(child)]);
}

function containsNode(container, node) {
  return getPathToRoot(node).includes(container);
}

/** Negative when the two nodes share a column. */
function getHorizontalGap({bounds: first}, {bounds: second}) {
  return Math.max(first.left - second.right, second.left - first.right);
}

/** Stacked fields make a form, in which "Send" or 送出 may transfer money. */
function isFormField(nodes, editor) {
  return nodes.some(
    node =>
      node.isEditable &&
      node.packageName === editor.packageName &&
      !containsNode(editor, node) &&
      getHorizontalGap(node, editor) < 0,
  );
}

function findClickTarget(node) {
  return getPathToRoot(node)
    .slice(0, MAX_ANCESTOR_LEVELS + 1)
    .find(pathNode => pathNode.isClickable);
}

function hasButtonSize({bounds}) {
  const width = bounds.right - bounds.left;
  const height = bounds.bottom - bounds.top;
  return (
    Math.min(width, height) >= MIN_BUTTON_SIZE &&
    width <= MAX_BUTTON_WIDTH &&
    height <= MAX_BUTTON_HEIGHT
  );
}

/** True for a button level with the editor, or in the row directly below it. */
function isNextToEditor(button, editor) {
  const centerY = (button.bounds.top + button.bounds.bottom) / 2;
  return (
    centerY >= editor.bounds.top &&
    button.bounds.top <= editor.bounds.bottom + MAX_GAP_BELOW_EDITOR &&
    getHorizontalGap(button, editor) <= MAX_GAP_BESIDE_EDITOR
  );
}

function scrollsApartFromEditor(button, editor) {
  return getPathToRoot(button).some(
    node => node.isScrollable && !containsNode(node, editor),
  );
}

/** True if `button` holds no editor and each of its labels passes `isAllowed`. */
function hasOnlyLabels(button, isAllowed) {
  return [button, ...getDescendants(button)].every(
    node =>
      !node.isEditable &&
      !node.hasLongLabel &&
      getLabels(node).every(isAllowed),
  );
}

function findButtons(nodes, editor, {isMatch, isAllowedLabel}) {
  const clickTargets = new Set(
    nodes
      .filter(node => node.isVisible && isMatch(node))
      .map(node => findClickTarget(node)),
  );
  const buttons = [...clickTargets].filter(
    button =>
      button?.isVisible &&
      button.packageName === editor.packageName &&
      hasButtonSize(button) &&
      isNextToEditor(button, editor) &&
      !scrollsApartFromEditor(button, editor) &&
      hasOnlyLabels(button, isAllowedLabel),
  );
  // A clickable wrapper and the button inside it are one button.
  return buttons.filter(
    button => !getDescendants(button).some(node => buttons.includes(node)),
  );
}

const BY_LABEL = {
  isMatch: node => getLabels(node).some(isSendLabel),
  isAllowedLabel: label => isSendLabel(label) || isTransportCaption(label),
};

const BY_VIEW_ID = {
  isMatch: node => isSendViewId(node.viewId),
  isAllowedLabel: () => false,
};

function findCandidateButtons(nodes, editor) {
  const labelledButtons = findButtons(nodes, editor, BY_LABEL);
  // Beside an empty field, an unlabelled button is often a microphone.
  return labelledButtons.length === 0 && editor.hasText
    ? findButtons(nodes, editor, BY_VIEW_ID)
    : labelledButtons;
}

/**
 * Returns the index in `snapshotNodes` of the focused editor's send button, or
 * null unless exactly one button qualifies.
 *
 * A node is `{parentIndex, packageName, viewId, text, description, hasText,
 * hasLongLabel, bounds: {left, top, right, bottom}, isClickable, isEnabled,
 * isVisible, isEditable, isFocused, isScrollable}`. A root's `parentIndex` is
 * -1. Long labels and the content of editors arrive as empty strings.
 */
export function findSendButton(snapshotNodes) {
  const nodes = linkNodes(snapshotNodes);
  const editor = nodes.find(node => node.isEditable && node.isFocused);
  if (!editor || isFormField(nodes, editor)) {
    return null;
  }
  const buttons = findCandidateButtons(nodes, editor);
  return buttons.length === 1 && buttons[0].isEnabled
    ? nodes.indexOf(buttons[0])
    : null;
}
