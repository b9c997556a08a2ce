import * as fc from 'fast-check';
import {openConversionData} from '../../../engine/conversion/conversionData.js';
import {MAX_KEY_RUN_COUNT} from '../../../engine/conversion/converter.js';
import {
  conversionBytes,
  createTestConverter,
  parseKeyRuns,
  spellKeyRuns,
} from '../../support/createTestConverter.js';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 150};

const keyRunsArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...'qwertyuiopasdfghjklzxcvbnm'),
      fc.constantFrom(...'ujmk', 'uu', 'uuu', 'oo', 'nn', 'nnn', 'dd', 'rrr'),
    ),
    {minLength: 1, maxLength: 10},
  )
  .map(runs => parseKeyRuns(runs.join(' ')));

const optionsArbitrary = fc.record({
  abbrevOn: fc.boolean(),
  toneOptional: fc.boolean(),
});

function assertProperty(predicate) {
  fc.assert(
    fc.property(keyRunsArbitrary, optionsArbitrary, predicate),
    PROPERTY_OPTIONS,
  );
}

describe('for any keys', () => {
  test('the result does not depend on earlier conversions', () => {
    const converter = createTestConverter();

    assertProperty((keyRuns, options) => {
      keyRuns.forEach((_, index) =>
        converter.convert(keyRuns.slice(0, index), options),
      );
      converter.convert([...keyRuns, ...parseKeyRuns('j i')], options);

      expect(converter.getAllTexts(keyRuns, options)).toEqual(
        createTestConverter().getAllTexts(keyRuns, options),
      );
    });
  });

  test('the box shows the multi-tap symbols', () => {
    const {convert} = createTestConverter();

    assertProperty((keyRuns, options) => {
      expect(convert(keyRuns, options).symbols).toEqual(
        keyRuns.map(run => run.symbol),
      );
    });
  });

  test('candidateCount is the number of distinct texts', () => {
    const {convert, getAllTexts} = createTestConverter();

    assertProperty((keyRuns, options) => {
      expect(new Set(getAllTexts(keyRuns, options)).size).toBe(
        convert(keyRuns, options).candidateCount,
      );
    });
  });

  test('no prefix leaves an impossible sequence', () => {
    const {convert, getAllCandidates} = createTestConverter();

    assertProperty(keyRuns => {
      const remainders = new Map(
        getAllCandidates(keyRuns).map(({remainingKeyRuns}) => [
          remainingKeyRuns.length,
          remainingKeyRuns,
        ]),
      );
      remainders.delete(0);

      expect(
        [...remainders.values()].filter(each => !convert(each).isValid),
      ).toEqual([]);
    });
  });
});

describe('a full composition', () => {
  const CLAUSE = {
    text: '我們明天一起去學校',
    symbols: 'ㄨㄛㄇㄣㄇㄧㄥㄊㄧㄢㄧㄑㄧㄑㄩㄒㄩㄝㄒㄧㄠ',
  };

  /** Commits the leading word whenever the box is full, and returns all the text. */
  function typeLongText(converter, symbols) {
    const committedTexts = [];
    const convert = keyRuns =>
      converter.convert(keyRuns, {previousWords: committedTexts.slice(-2)});
    let keyRuns = [];
    for (const keyRun of spellKeyRuns(symbols)) {
      if (keyRuns.length === MAX_KEY_RUN_COUNT) {
        const word = convert(keyRuns).getLeadingWord();
        committedTexts.push(word.text);
        keyRuns = word.remainingKeyRuns;
        convert(keyRuns);
        converter.userLexicon.setWord({
          ...word.words[0],
          freq: 1,
          source: 'learned',
        });
      }
      keyRuns = [...keyRuns, keyRun];
    }
    return (
      committedTexts.join('') + convert(keyRuns).getCandidates(0, 1)[0].text
    );
  }

  test('loses no text when its leading words are committed one by one', () => {
    expect(typeLongText(createTestConverter(), CLAUSE.symbols.repeat(9))).toBe(
      CLAUSE.text.repeat(9),
    );
  });

  test('leaves nothing behind for the next composition', () => {
    const converter = createTestConverter();
    typeLongText(converter, CLAUSE.symbols.repeat(6));
    converter.userLexicon.clear();

    expect(converter.getAllTexts(CLAUSE.symbols)).toEqual(
      createTestConverter().getAllTexts(CLAUSE.symbols),
    );
  });
});

test('openConversionData throws on truncated bytes', () => {
  expect(() => openConversionData(conversionBytes.subarray(0, -4))).toThrow(
    'truncated',
  );
});
