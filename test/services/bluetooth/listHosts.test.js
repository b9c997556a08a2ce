import {listHosts} from '../../../services/bluetooth/listHosts.js';

test.each([
  ['a laptop', 'computer', 0x10c],
  ['a smartphone', 'phone', 0x20c],
  ['a set-top box', 'other', 0x424],
  ['a device without a class', 'other', 0],
])('lists %s with the kind %s', (_, kind, deviceClass) => {
  expect(listHosts([{deviceClass, connection: 'disconnected'}])).toMatchObject([
    {kind},
  ]);
});

test.each([
  ['headphones', 0x418],
  ['a keyboard', 0x540],
  ['a watch', 0x704],
])('omits %s', (_, deviceClass) => {
  expect(listHosts([{deviceClass, connection: 'disconnected'}])).toEqual([]);
});

test('lists a connected device that calls itself a loudspeaker', () => {
  expect(
    listHosts([{deviceClass: 0x414, connection: 'connected'}]),
  ).toHaveLength(1);
});
