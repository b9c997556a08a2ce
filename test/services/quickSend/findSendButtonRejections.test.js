import {
  createBounds,
  createButton,
  createContainer,
  createEditor,
  createLabel,
  createWindowNodes,
} from '../../../dev/fakes/accessibility/nodeTrees.js';
import {findSendButton} from '../../../services/quickSend/findSendButton.js';

const SEND_VIEW_ID = 'com.example.chat:id/send';

function findBesideEditor(...trees) {
  return findSendButton(createWindowNodes([createEditor(), ...trees]));
}

test.each([
  'Send money',
  'Send NT$500',
  'Resend',
  'Send a like',
  'Send later',
  '傳送檔案',
  '傳送貼圖',
  '发送红包',
  '確認送出',
])('rejects a button labelled %s', text => {
  expect(findBesideEditor(createButton({text}))).toBeNull();
});

test.each([
  ['is disabled', {isEnabled: false}],
  ['is not visible', {isVisible: false}],
  ['is not clickable', {isClickable: false}],
  ["is in another app's window", {packageName: 'com.example.bank'}],
  ['is also described as "Send money"', {description: 'Send money'}],
  ['also shows an amount', {children: [createLabel('NT$500')]}],
  ['also has a label too long for the snapshot', {hasLongLabel: true}],
  ['is as wide as a form', {bounds: createBounds(16, 656, 368, 48)}],
  ['is as tall as a card', {bounds: createBounds(344, 600, 48, 160)}],
  ['has collapsed to no width', {bounds: createBounds(344, 600, 0, 48)}],
  ['is above the editor', {bounds: createBounds(344, 548, 48, 48)}],
  ['is far below the editor', {bounds: createBounds(344, 720, 48, 48)}],
  ['is in another pane', {bounds: createBounds(700, 600, 48, 48)}],
])('rejects a "Send" button that %s', (_, overrides) => {
  expect(
    findBesideEditor(createButton({text: 'Send', ...overrides})),
  ).toBeNull();
});

test('rejects a message "send" in a list that extends behind the editor', () => {
  const list = createContainer([createButton({text: 'send'})], {
    isScrollable: true,
  });

  expect(findBesideEditor(list)).toBeNull();
});

test('rejects two equal matches', () => {
  const leftButton = createButton({
    text: '傳送',
    bounds: createBounds(4, 600, 48, 48),
  });

  expect(findBesideEditor(leftButton, createButton({text: 'Send'}))).toBeNull();
});

test('rejects a clickable ancestor four levels above the label', () => {
  const children = [
    createContainer([
      createContainer([createContainer([createLabel('Send')])]),
    ]),
  ];

  expect(findBesideEditor(createButton({children}))).toBeNull();
});

test('rejects the enabled wrapper of a disabled button', () => {
  const children = [createButton({text: 'Send', isEnabled: false})];

  expect(
    findBesideEditor(createButton({description: 'Send', children})),
  ).toBeNull();
});

test('rejects a microphone that keeps the send view id', () => {
  const microphone = createButton({
    viewId: SEND_VIEW_ID,
    description: 'Voice message',
  });

  expect(findBesideEditor(microphone)).toBeNull();
});

test('rejects a view id that only starts with "send"', () => {
  expect(
    findBesideEditor(createButton({viewId: `${SEND_VIEW_ID}_money`})),
  ).toBeNull();
});

test('rejects an unlabelled button beside an empty editor', () => {
  const nodes = createWindowNodes([
    createEditor({hasText: false}),
    createButton({viewId: SEND_VIEW_ID}),
  ]);

  expect(findSendButton(nodes)).toBeNull();
});

test('rejects a clickable container that holds the editor', () => {
  const container = createButton({
    description: 'Send message',
    children: [createEditor()],
  });

  expect(findSendButton(createWindowNodes([container]))).toBeNull();
});

test('rejects every button when no editor has focus', () => {
  const nodes = createWindowNodes([
    createEditor({isFocused: false}),
    createButton({text: 'Send'}),
  ]);

  expect(findSendButton(nodes)).toBeNull();
});

test.each([
  ['visible', true],
  ['scrolled out of view', false],
])(
  'rejects 送出 beside the note of a transfer form whose amount field is %s',
  (_, isVisible) => {
    const amountField = createEditor({
      isFocused: false,
      isVisible,
      bounds: createBounds(56, 0, 280, 48),
    });

    expect(
      findBesideEditor(amountField, createButton({text: '送出'})),
    ).toBeNull();
  },
);
