const SEND_LABELS = new Set([
  'send',
  'send message',
  'send sms',
  'send mms',
  '傳送',
  '傳送訊息',
  '傳送簡訊',
  '發送',
  '發送訊息',
  '送出',
  '送出訊息',
  '发送',
  '发送消息',
  '发送短信',
]);

/** SMS apps print the transport under the send icon. */
const TRANSPORT_CAPTIONS = new Set(['sms', 'mms', '簡訊', '短信']);

const SEND_VIEW_IDS = new Set([
  'send',
  'send_button',
  'send_btn',
  'sendbutton',
  'btn_send',
  'button_send',
  'send_message_button',
]);

/** Zero-width characters, direction marks and icon font glyphs. */
const NON_TEXT_PATTERN = /[\u200b-\u200f\u202a-\u202e\ue000-\uf8ff]/g;
const ROLE_SUFFIX_PATTERN = /[, ]*(button|按鈕|按钮)$/;

function normalizeLabel(label) {
  return label
    .normalize('NFKC')
    .replace(NON_TEXT_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(ROLE_SUFFIX_PATTERN, '');
}

/** The node's text and description, normalized, without the empty ones. */
export function getLabels(node) {
  return [node.text, node.description].map(normalizeLabel).filter(Boolean);
}

/** Compares the whole label, so "send money" and 傳送檔案 do not match. */
export function isSendLabel(label) {
  return SEND_LABELS.has(label);
}

export function isTransportCaption(label) {
  return TRANSPORT_CAPTIONS.has(label);
}

/** `viewId` is a resource name such as 'com.example:id/send'. */
export function isSendViewId(viewId) {
  return SEND_VIEW_IDS.has(viewId.split('/').pop().toLowerCase());
}
