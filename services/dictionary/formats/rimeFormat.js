import {
  detectDelimiter,
  isBlankRow,
  isComment,
  splitFields,
} from './delimitedText.js';
import {parseCount} from './fields.js';

const EXPORT_HEADER = /^"?# Rime user dictionary export/i;
const SNAPSHOT_HEADER = /^"?# Rime user dictionary/i;
const DEFAULT_COLUMNS = ['text', 'code', 'weight'];
const SNAPSHOT_COLUMNS = ['code', 'text', 'weight'];
const YAML_SEARCH_LINE_COUNT = 1000;

/** `columns:` and its list, in YAML's block or flow style. */
const COLUMNS_DECLARATION = /^columns:.*(\n([ \t-].*)?$)*/m;
const COLUMN_NAME = /\b(text|code|weight|stem)\b/g;
/** A snapshot's statistics are `c=<commit count> d=… t=…`. */
const COMMIT_COUNT = /^c=(\S+).*/;

function describeYamlFile(lines) {
  const endIndex = lines
    .slice(0, YAML_SEARCH_LINE_COUNT)
    .findIndex(line => line.trim() === '...');
  const yaml = lines
    .slice(0, endIndex + 1)
    .join('\n')
    .replace(/#.*/g, '');
  if (!/^name:/m.test(yaml)) {
    return null;
  }
  return {
    columns:
      yaml.match(COLUMNS_DECLARATION)?.[0].match(COLUMN_NAME) ??
      DEFAULT_COLUMNS,
    firstRowIndex: endIndex + 1,
    delimiter: '\t',
  };
}

function describeFile(lines) {
  const delimiter = detectDelimiter(lines);
  // SNAPSHOT_HEADER matches an export too.
  if (EXPORT_HEADER.test(lines[0])) {
    return {columns: DEFAULT_COLUMNS, firstRowIndex: 1, delimiter};
  }
  if (SNAPSHOT_HEADER.test(lines[0])) {
    return {columns: SNAPSHOT_COLUMNS, firstRowIndex: 1, delimiter};
  }
  return describeYamlFile(lines);
}

/** Returns the reader of a Rime snapshot, export or dict.yaml, or null for any other file. */
export function createRimeReader(lines) {
  const file = describeFile(lines);
  if (!file) {
    return null;
  }
  let areCommentsEnabled = true;

  return function readLine(line, index) {
    if (index < file.firstRowIndex || isBlankRow(line)) {
      return null;
    }
    if (areCommentsEnabled && isComment(line)) {
      areCommentsEnabled = line !== '# no comment';
      return null;
    }
    const fields = splitFields(line, file.delimiter);
    const [hanzi, reading, weight] = DEFAULT_COLUMNS.map(
      column => fields[file.columns.indexOf(column)] ?? '',
    );
    const count = parseCount(weight.replace(COMMIT_COUNT, '$1'));
    if (count < 0) {
      return {skipReason: 'deletedWord'};
    }
    // A dict.yaml can be a whole lexicon, so a row without a weight gets no priority.
    return {
      hanzi,
      reading,
      count: count || 1,
      isForeign: true,
      isReadingOptional: true,
    };
  };
}
