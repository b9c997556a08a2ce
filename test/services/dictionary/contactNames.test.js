import {parseReading} from '../../../engine/zhuyin/reading.js';
import {SURNAME_READINGS} from '../../../services/dictionary/surnameReadings.js';
import {createUserData} from '../../support/userData.js';

async function importNames(names) {
  const userData = await createUserData();
  userData.platform.contacts.simulator.store.setState({names});
  const summary = await userData.dictionaryTransfer.importContacts();
  return {summary, words: userData.getWords('hanzi, zhuyin, source')};
}

test.each([
  [{familyName: '曾', givenName: '雅婷'}, '曾雅婷', 'ㄗㄥ ㄧㄚˇ ㄊㄧㄥˊ'],
  [{familyName: '單', givenName: '志豪'}, '單志豪', 'ㄕㄢˋ ㄓˋ ㄏㄠˊ'],
  [{familyName: null, givenName: '解淑芬'}, '解淑芬', 'ㄒㄧㄝˋ ㄕㄨˊ ㄈㄣ'],
  [{fullName: '尉遲 恭'}, '尉遲恭', 'ㄩˋ ㄔˊ ㄍㄨㄥ'],
  [
    {fullName: '小明 王', familyName: '王', givenName: '小明'},
    '王小明',
    'ㄨㄤˊ ㄒㄧㄠˇ ㄇㄧㄥˊ',
  ],
  [
    {familyName: '林', middleName: '子', givenName: '豪'},
    '林子豪',
    'ㄌㄧㄣˊ ㄗˇ ㄏㄠˊ',
  ],
])('imports %j as %s %s', async (name, hanzi, zhuyin) => {
  const {words} = await importNames([name]);

  expect(words).toEqual([{hanzi, zhuyin, source: 'contacts'}]);
});

test('skips a name with a character that the lexicon lacks', async () => {
  const {summary} = await importNames([{familyName: '王', givenName: 'Amy'}]);

  expect(summary).toMatchObject({
    addedCount: 0,
    skippedLines: [{text: '王Amy', reason: 'unknownCharacter'}],
  });
});

test('lists one canonical syllable for each character of a surname', () => {
  for (const [surname, reading] of SURNAME_READINGS) {
    expect(parseReading(reading, surname.length)).toBe(reading);
  }
});
