// Pure edits of `{text, selectionStart, selectionEnd}`, in UTF-16 offsets.

const graphemeSegmenter = new Intl.Segmenter();

export function getSelectedText({text, selectionStart, selectionEnd}) {
  return text.slice(selectionStart, selectionEnd);
}

export function replaceSelection(state, replacement) {
  const {text, selectionStart, selectionEnd} = state;
  const offset = selectionStart + replacement.length;
  return {
    text:
      text.slice(0, selectionStart) + replacement + text.slice(selectionEnd),
    selectionStart: offset,
    selectionEnd: offset,
  };
}

export function selectRange({text}, anchorOffset, cursorOffset) {
  return {
    text,
    selectionStart: Math.min(anchorOffset, cursorOffset),
    selectionEnd: Math.max(anchorOffset, cursorOffset),
  };
}

export function findPreviousGrapheme(text, offset) {
  return graphemeSegmenter.segment(text).containing(offset - 1)?.index ?? 0;
}

export function findNextGrapheme(text, offset) {
  const grapheme = graphemeSegmenter.segment(text).containing(offset);
  return grapheme ? grapheme.index + grapheme.segment.length : text.length;
}

export function findLineStart(text, offset) {
  return text.slice(0, offset).lastIndexOf('\n') + 1;
}

export function findLineEnd(text, offset) {
  const lineBreakOffset = text.indexOf('\n', offset);
  return lineBreakOffset === -1 ? text.length : lineBreakOffset;
}

export function findOffsetAbove(text, offset) {
  const lineStart = findLineStart(text, offset);
  if (lineStart === 0) {
    return 0;
  }
  const column = offset - lineStart;
  return Math.min(findLineStart(text, lineStart - 1) + column, lineStart - 1);
}

export function findOffsetBelow(text, offset) {
  const nextLineStart = findLineEnd(text, offset) + 1;
  const column = offset - findLineStart(text, offset);
  return Math.min(nextLineStart + column, findLineEnd(text, nextLineStart));
}
