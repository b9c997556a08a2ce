import {describeField} from '../../../engine/input/field.js';
import {layOutKeys} from '../../../keyboard/softKeys/keyLayout.js';
import {createLayer} from '../../../keyboard/softKeys/layers.js';
import {findTouchedTarget} from '../../../keyboard/touch/hitTest.js';

const SIZE = {width: 360, height: 200};

function createKeys(layerId, language, softLayoutId = 'dachen26') {
  return layOutKeys(
    createLayer(layerId, {language, softLayoutId, field: describeField(null)}),
    SIZE,
  );
}

describe.each([
  ['letters', 'chinese', 'dachen26'],
  ['letters', 'chinese', 'dachen'],
  ['letters', 'english', 'dachen26'],
  ['numbers', 'chinese', 'dachen26'],
  ['numbers', 'english', 'dachen26'],
  ['symbols', 'chinese', 'dachen26'],
  ['symbols', 'english', 'dachen26'],
  ['numberPad', 'english', 'dachen26'],
  ['phonePad', 'english', 'dachen26'],
  ['calculator', 'chinese', 'dachen26'],
])('the %s layer in %s with %s', (...layerArguments) => {
  const keys = createKeys(...layerArguments);

  test('has no point that belongs to no key', () => {
    const deadPoints = [];
    for (let x = 0; x <= SIZE.width; x += 8) {
      for (let y = 0; y <= SIZE.height; y += 8) {
        if (!findTouchedTarget(keys, {x, y})) {
          deadPoints.push({x, y});
        }
      }
    }

    expect(deadPoints).toEqual([]);
  });

  test('shows no character on two keys', () => {
    const labels = keys
      .filter(({action}) => action.type === 'typeCharacter')
      .map(({getFace}) => getFace().label);

    expect(labels).toEqual([...new Set(labels)]);
  });

  test('gives each key its own id', () => {
    expect(new Set(keys.map(({id}) => id)).size).toBe(keys.length);
  });
});

test('gives the margin beside A to A', () => {
  expect(
    findTouchedTarget(createKeys('letters', 'chinese'), {x: 2, y: 55}).name,
  ).toBe('a');
});

test('offers every ASCII digit and punctuation mark in English, for passwords', () => {
  const characters = ['numbers', 'symbols'].flatMap(layerId =>
    createKeys(layerId, 'english').map(({action}) => action.character),
  );

  expect(characters).toEqual(
    expect.arrayContaining([...'0123456789!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~']),
  );
});
