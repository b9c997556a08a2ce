import en from '../../assets/locales/en/index.js';
import zhTW from '../../assets/locales/zh-TW/index.js';

/** Replaces each string with the sorted names of its placeholders. */
function describeStrings(node) {
  if (typeof node === 'string') {
    return [...new Set(node.match(/(?<={{)\w+/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, describeStrings(child)]),
  );
}

test.each(Object.keys(en))(
  'the %s strings have the same keys and placeholders in both languages',
  namespace => {
    expect(describeStrings(zhTW[namespace])).toEqual(
      describeStrings(en[namespace]),
    );
  },
);
