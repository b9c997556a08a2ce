import {createUserData} from '../../support/userData.js';

let userDictionary;

beforeAll(async () => {
  const userData = await createUserData();
  await userData.importText(
    [
      '文旦\tㄨㄣˊ ㄉㄢˋ\t3',
      '安心\tㄢ ㄒㄧㄣ\t4',
      '綠豆\tㄌㄩˋ ㄉㄡˋ\t2',
      '卡拉OK\tㄎㄚˇ ㄌㄚ\t1',
    ].join('\n'),
  );
  ({userDictionary} = userData);
});

test.each([
  ['', ['安心', '文旦', '綠豆', '卡拉OK']],
  ['旦', ['文旦']],
  ['ㄨㄣˊ ㄉㄢˋ', ['文旦']],
  ['ㄨㄣㄉ', ['文旦']],
  ['ㄉㄢ', ['文旦']],
  ['ㄢ', ['安心']],
  ['an', ['安心']],
  [' WenDan ', ['文旦']],
  ['wen2 dan4', ['文旦']],
  ['wéndàn', ['文旦']],
  ['wd', ['文旦']],
  ['lv', ['綠豆']],
  ['lǜ', ['綠豆']],
  ['ok', ['卡拉OK']],
  ['%', []],
  ["'; DROP TABLE UserWord; --", []],
])('the query %j finds %j', (query, expected) => {
  const words = userDictionary.searchWords(query, 10);

  expect(words.map(word => word.hanzi)).toEqual(expected);
});
