// Writes assets/data/emoji.json from emojibase-data.
// Usage: node scripts/emoji/build.js
import {writeFileSync} from 'node:fs';
import entries from 'emojibase-data/en/data.json' with {type: 'json'};
import metadata from 'emojibase-data/meta/groups.json' with {type: 'json'};

const OUTPUT_URL = new URL('../../assets/data/emoji.json', import.meta.url);

const CATEGORY_ID_BY_GROUP = {
  'smileys-emotion': 'smileys',
  'people-body': 'people',
  'animals-nature': 'nature',
  'food-drink': 'food',
  'travel-places': 'travel',
  activities: 'activities',
  objects: 'objects',
  symbols: 'signs',
  flags: 'flags',
};

/** The newest Emoji version that the first release of each API level draws. */
const ANDROID_RELEASES = [
  {apiLevel: 24, emojiVersion: 3},
  {apiLevel: 26, emojiVersion: 5},
  {apiLevel: 28, emojiVersion: 11},
  {apiLevel: 29, emojiVersion: 12},
  {apiLevel: 30, emojiVersion: 13},
  {apiLevel: 31, emojiVersion: 13.1},
  {apiLevel: 33, emojiVersion: 14},
  {apiLevel: 34, emojiVersion: 15},
  {apiLevel: 35, emojiVersion: 15.1},
  {apiLevel: 36, emojiVersion: 16},
];

/** Emoji that Android's font gained after the rest of their Emoji version. */
const LATE_EMOJI_BY_API_LEVEL = {
  26: '👨‍👩‍👦 👩‍❤️‍💋‍👨 👩‍❤️‍👨',
  29: '🇧🇱 🇧🇶 🇲🇶 🇷🇪 🇹🇫 🇽🇰',
  30: '🇩🇬 🇪🇦 🇪🇭 🇫🇰 🇬🇫 🇬🇵 🇬🇸 🇲🇫 🇳🇨 🇵🇲 🇼🇫 🇾🇹',
};

function findFirstRelease(emoji, version) {
  return (
    ANDROID_RELEASES.find(({apiLevel}) =>
      LATE_EMOJI_BY_API_LEVEL[apiLevel]?.split(' ').includes(emoji),
    ) ?? ANDROID_RELEASES.find(({emojiVersion}) => emojiVersion >= version)
  );
}

function appendItem(table, key, item) {
  table[key] = key in table ? `${table[key]} ${item}` : item;
}

function buildEmojiTable() {
  const categories = {};
  const addedByApiLevel = {};
  const orderedEntries = entries
    .filter(entry => entry.order !== undefined)
    .sort((left, right) => left.order - right.order);

  for (const {emoji, group, version} of orderedEntries) {
    const categoryId = CATEGORY_ID_BY_GROUP[metadata.groups[group]];
    const release = findFirstRelease(emoji, version);
    if (!categoryId || !release) {
      continue;
    }
    appendItem(categories, categoryId, emoji);
    if (release !== ANDROID_RELEASES[0]) {
      appendItem(addedByApiLevel, release.apiLevel, emoji);
    }
  }
  return {categories, addedByApiLevel};
}

writeFileSync(OUTPUT_URL, `${JSON.stringify(buildEmojiTable(), null, 2)}\n`);
