// The order of the candidates. A path is the matches of one candidate.

import {getSpanArcs} from '../lattice/spans.js';
import {INITIALS_TIER, TONELESS_TIER} from '../lattice/toneMatching.js';
import {findDetours, findLastDifference, tracePath} from '../search/nBest.js';
import {sortByCost} from '../search/sortByCost.js';
import {getPathText} from './candidate.js';
import {rankWholeWords} from './wordRanking.js';

export function listPaths({columns, sentences, wholeWords}, resources) {
  const end = columns.length - 1;
  const bestPath =
    sentences.length > 0 ? tracePath(sentences[0].hypothesis) : [];
  const bestTier = bestPath.length
    ? Math.max(...bestPath.map(match => match.tier))
    : INITIALS_TIER;
  const words = rankWholeWords(wholeWords, bestTier, resources);
  const paths = words.map(match => [match]);
  const detours = sentences.length > 0 ? findDetours(sentences) : [];
  const fixes = detours
    .slice(0, 6)
    .map(detour => tracePath(findLastDifference(detour)));
  if (bestPath.length > 1) {
    const yields = words.some(
      match =>
        match.tier < TONELESS_TIER &&
        (match.word.userWord || bestTier >= TONELESS_TIER),
    );
    const second = fixes
      .filter(path => path.length > 1 && path.at(-1).span.arc.end === end)
      .slice(0, 1);
    paths.splice(yields ? 1 : 0, 0, bestPath, ...second);
  }
  paths.push(
    ...fixes.filter(path => path.at(-1).span.arc.end < end).slice(0, 2),
  );
  const boundaries = bestPath
    .flatMap(match => getSpanArcs(match.span))
    .map(arc => arc.end);
  const prefixes = columns
    .slice(0, end)
    .flatMap((column, index) =>
      column.leadingWords.map(({match, cost}) => ({
        match,
        cost:
          5000 +
          cost -
          (column.beam.hypotheses[0]?.cost ?? 0) +
          (boundaries.includes(index) ? 0 : 900),
      })),
    );
  paths.push(
    ...sortByCost(prefixes, each => each.cost).map(({match}) => [match]),
  );
  const texts = new Set();
  return paths.filter(path => {
    const text = getPathText(path, resources.lexicon);
    return !texts.has(text) && texts.add(text);
  });
}
