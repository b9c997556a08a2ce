import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import dictionaryStrings from '../../../assets/locales/en/dictionary.json' with {type: 'json'};

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'replay-'));

afterAll(() => {
  rmSync(inputDirectory, {recursive: true});
});

function runReplay(input) {
  const output = execFileSync(process.execPath, ['dev/replay/main.js'], {
    input,
    encoding: 'utf8',
  });
  return output
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

test('prints one result for each case, and continues after a malformed one', () => {
  const results = runReplay(
    '\ufeff{"keys": "t j"}\r\n\r\n{keys\n{"keys": "1"}',
  );

  expect(results).toMatchObject([
    {phoneticText: 'ㄓㄨ [zhu]', hostText: '', noticeText: ''},
    {error: expect.stringContaining('Invalid JSON')},
    {phoneticText: '', candidates: [], hostText: '1'},
  ]);
});

test('imports importFilePath before it presses the keys', () => {
  const importFilePath = path.join(inputDirectory, 'words.txt');
  writeFileSync(importFilePath, '柚瑄\tㄧㄡˋ ㄒㄩㄢ\n錯誤\tㄅㄅㄅ\n');

  const [result] = runReplay(
    JSON.stringify({importFilePath, keys: 'u m m v m o o'}),
  );

  expect(result.importSummary).toEqual({addedCount: 1, skippedCount: 1});
  expect(result.candidates).toContain('柚瑄');
});

test('reports a missing importFilePath with the English message', () => {
  const importFilePath = path.join(inputDirectory, 'missing.txt');

  const [result] = runReplay(JSON.stringify({importFilePath}));

  expect(result.importSummary).toEqual({
    error: dictionaryStrings.errors.readFailed,
  });
});
