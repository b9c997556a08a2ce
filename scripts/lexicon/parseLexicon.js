/** Parses data/lexicon.tsv. A word's id is the order of its first row. */
export function parseLexicon(text) {
  const entries = [];
  for (const line of text.trimEnd().split(/\r?\n/)) {
    const [hanzi, zhuyin, freq, readingCost] = line.split('\t');
    const previous = entries.at(-1) ?? {hanzi: '', wordId: -1};
    if (hanzi < previous.hanzi) {
      throw new Error(`Lexicon row ${entries.length + 1} is out of order`);
    }
    entries.push({
      hanzi,
      zhuyin,
      freq: Number(freq),
      readingCost: Number(readingCost),
      wordId: hanzi === previous.hanzi ? previous.wordId : previous.wordId + 1,
    });
  }
  return entries;
}
