// Builds accessibility node trees for a 400 x 800 dp screen. The defaults put
// the editor and its button in one row above the keyboard.

const DEFAULT_NODE = {
  packageName: 'com.example.chat',
  viewId: '',
  text: '',
  description: '',
  hasText: false,
  hasLongLabel: false,
  isClickable: false,
  isEnabled: true,
  isVisible: true,
  isEditable: false,
  isFocused: false,
  isScrollable: false,
};

export function createBounds(left, top, width, height) {
  return {left, top, right: left + width, bottom: top + height};
}

export function createContainer(children, overrides) {
  return {bounds: createBounds(0, 0, 400, 800), children, ...overrides};
}

export function createEditor(overrides) {
  return {
    bounds: createBounds(56, 600, 280, 48),
    hasText: true,
    isClickable: true,
    isEditable: true,
    isFocused: true,
    ...overrides,
  };
}

export function createButton(overrides) {
  return {
    bounds: createBounds(344, 600, 48, 48),
    isClickable: true,
    ...overrides,
  };
}

export function createLabel(text, overrides) {
  return {
    bounds: createBounds(350, 614, 36, 20),
    hasText: true,
    text,
    ...overrides,
  };
}

/** Flattens a window that holds `children` into a snapshot's node list. */
export function createWindowNodes(children) {
  const nodes = [];
  function appendNode({children: childTrees = [], ...fields}, parentIndex) {
    const index = nodes.length;
    nodes.push({...DEFAULT_NODE, ...fields, parentIndex});
    childTrees.forEach(child => appendNode(child, index));
  }
  appendNode(createContainer(children), -1);
  return nodes;
}
