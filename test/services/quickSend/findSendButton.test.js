import {
  createBounds,
  createButton,
  createContainer,
  createEditor,
  createLabel,
  createWindowNodes,
} from '../../../dev/fakes/accessibility/nodeTrees.js';
import {findSendButton} from '../../../services/quickSend/findSendButton.js';

const EXPECTED = {isExpected: true};

function findButtonNode(children) {
  const nodes = createWindowNodes(children);
  return nodes[findSendButton(nodes)];
}

test.each([
  'Send',
  'Send message',
  'Send SMS',
  '傳送',
  '傳送訊息',
  '發送',
  '送出',
  '发送',
  '发送消息',
])('finds an icon described as %s', description => {
  const button = createButton({description, ...EXPECTED});

  expect(findButtonNode([createEditor(), button])).toMatchObject(EXPECTED);
});

test.each([
  ['upper case', 'SEND'],
  ['full-width letters', 'Ｓｅｎｄ'],
  ['extra whitespace', ' Send\n message '],
  ['an English role', 'Send, button'],
  ['a Chinese role', '傳送按鈕'],
  ['a direction mark', '\u200eSend'],
  ['an icon font glyph', '\ue163 Send'],
])('finds a label written with %s', (_, text) => {
  const button = createButton({text, ...EXPECTED});

  expect(findButtonNode([createEditor(), button])).toMatchObject(EXPECTED);
});

test('finds the clickable ancestor three levels above a label', () => {
  const children = [createContainer([createContainer([createLabel('傳送')])])];
  const button = createButton({children, ...EXPECTED});

  expect(findButtonNode([createEditor(), button])).toMatchObject(EXPECTED);
});

test('counts a described button and its own label as one match', () => {
  const button = createButton({
    description: 'Send',
    children: [createLabel('Send')],
    ...EXPECTED,
  });

  expect(findButtonNode([createEditor(), button])).toMatchObject(EXPECTED);
});

test('finds the inner button when its wrapper is clickable too', () => {
  const wrapper = createButton({
    description: 'Send',
    children: [createButton({description: 'Send', ...EXPECTED})],
  });

  expect(findButtonNode([createEditor(), wrapper])).toMatchObject(EXPECTED);
});

test('finds a send button with an SMS caption', () => {
  const button = createButton({
    description: 'Send SMS',
    children: [createLabel('SMS')],
    ...EXPECTED,
  });

  expect(findButtonNode([createEditor(), button])).toMatchObject(EXPECTED);
});

test('finds an unlabelled button by its view id', () => {
  const button = createButton({
    viewId: 'com.example.chat:id/send_button',
    ...EXPECTED,
  });

  expect(findButtonNode([createEditor(), button])).toMatchObject(EXPECTED);
});

test('prefers a label to a view id', () => {
  const buttons = [
    createButton({
      viewId: 'com.example.chat:id/send',
      bounds: createBounds(4, 600, 48, 48),
    }),
    createButton({description: 'Send', ...EXPECTED}),
  ];

  expect(findButtonNode([createEditor(), ...buttons])).toMatchObject(EXPECTED);
});

test('finds a button in the toolbar directly below the editor', () => {
  const button = createButton({
    description: 'Send',
    bounds: createBounds(344, 656, 48, 48),
    ...EXPECTED,
  });

  expect(findButtonNode([createEditor(), button])).toMatchObject(EXPECTED);
});

test('finds a button in a web view that scrolls together with the editor', () => {
  const webView = createContainer(
    [createEditor(), createButton({text: '送出', ...EXPECTED})],
    {isScrollable: true, isFocused: true},
  );

  expect(findButtonNode([webView])).toMatchObject(EXPECTED);
});

test('finds the button of a rich text editor whose paragraphs are editable', () => {
  const editor = createEditor({children: [createEditor({isFocused: false})]});
  const button = createButton({description: 'Send', ...EXPECTED});

  expect(findButtonNode([editor, button])).toMatchObject(EXPECTED);
});

test("finds the editor's own button in split screen, with another app's directly below", () => {
  const buttons = [
    createButton({
      description: 'Send',
      packageName: 'com.example.mail',
      bounds: createBounds(344, 660, 48, 48),
    }),
    createButton({description: 'Send', ...EXPECTED}),
  ];

  expect(findButtonNode([createEditor(), ...buttons])).toMatchObject(EXPECTED);
});

test('finds the button when another pane has a search field', () => {
  const searchField = createEditor({
    isFocused: false,
    bounds: createBounds(420, 40, 280, 48),
  });
  const button = createButton({description: 'Send', ...EXPECTED});

  expect(findButtonNode([searchField, createEditor(), button])).toMatchObject(
    EXPECTED,
  );
});

test('finds the button, not the message above it that reads "send"', () => {
  const message = createButton({
    text: 'send',
    bounds: createBounds(330, 556, 60, 40),
  });
  const button = createButton({description: 'Send', ...EXPECTED});

  expect(findButtonNode([message, createEditor(), button])).toMatchObject(
    EXPECTED,
  );
});
