/**
 * The syllable graph: every way to read the presses between two columns as one
 * syllable, whether marked with a tone, toneless, abbreviated or incomplete.
 */

import {SPELLINGS} from '../../zhuyin/syllables.js';
import {getToneNumber} from '../../zhuyin/symbols.js';
import {
  encodeFirstSymbol,
  encodeRhyme,
  MEDIAL_MASK,
  RHYME_MASK,
} from '../lexicon/syllableCode.js';
import {readSymbols} from './keyPresses.js';
import {SYLLABLE_COSTS} from './typingStyles.js';

export const NO_TONE = 0;

function createSpellingNode(spelling) {
  return {
    spelling,
    firstSymbol: encodeFirstSymbol(spelling),
    rhyme: encodeRhyme(spelling),
    isSyllable: false,
    children: new Map(),
  };
}

function buildSpellingTrie() {
  const root = createSpellingNode('');
  for (const spelling of SPELLINGS) {
    let node = root;
    for (const symbol of spelling) {
      if (!node.children.has(symbol)) {
        node.children.set(symbol, createSpellingNode(node.spelling + symbol));
      }
      node = node.children.get(symbol);
    }
    node.isSyllable = true;
  }
  return root;
}

const SPELLING_TRIE = buildSpellingTrie();

/** A prefix is the start of a spelling: `{node, start, cost, isLiteral}`. */
export function createEmptyPrefix(start) {
  return {node: SPELLING_TRIE, start, cost: 0, isLiteral: true};
}

const RHYME_MASKS = {abbreviated: 0, incomplete: MEDIAL_MASK};

/** `form` is a key of SYLLABLE_COSTS. */
function createArc({node, start, cost, isLiteral}, end, form, tone) {
  const costs = SYLLABLE_COSTS[form];
  return {
    start,
    end,
    spelling: node.spelling,
    firstSymbol: node.firstSymbol,
    rhyme: node.rhyme,
    rhymeMask: RHYME_MASKS[form] ?? RHYME_MASK,
    tone,
    isPartial: form in RHYME_MASKS,
    isSyllable: node.isSyllable,
    isLiteral,
    pressCost: cost,
    tonedCost: cost + costs.tonedCost,
    tonelessCost: cost + costs.tonelessCost,
    initialsCost: cost + costs.initialsCost,
  };
}

/**
 * Reads `press` after `columns`. Returns the `prefixes` that a later press can
 * continue, the `arcs` that end here, and the `finalArcs` that hold only while
 * this press is the last.
 */
export function extendSyllableGraph(columns, press, {abbrevOn, singleTapOn}) {
  const end = columns.length;
  const prefixes = [];
  const arcs = [];
  const finalArcs = [];

  for (const reading of readSymbols(press, singleTapOn)) {
    const tone = getToneNumber(reading.symbol);
    for (const prefix of columns[end - reading.length].prefixes) {
      const extended = {
        node: tone ? prefix.node : prefix.node.children.get(reading.symbol),
        start: prefix.start,
        cost: prefix.cost + reading.cost,
        isLiteral: prefix.isLiteral && reading.isLiteral,
      };
      if (tone && prefix.node.isSyllable) {
        arcs.push(createArc(extended, end, 'marked', tone));
      } else if (!tone && extended.node) {
        prefixes.push(extended);
      }
    }
  }

  for (const prefix of prefixes) {
    const {spelling, isSyllable, children} = prefix.node;
    const isOneSymbol = spelling.length === 1;
    if (isSyllable) {
      const form = isOneSymbol ? 'unmarkedSymbol' : 'unmarked';
      arcs.push(createArc(prefix, end, form, NO_TONE));
    }
    if (children.size > 0) {
      const form = isOneSymbol ? 'abbreviated' : 'incomplete';
      const target = isOneSymbol && abbrevOn ? arcs : finalArcs;
      target.push(createArc(prefix, end, form, NO_TONE));
    }
  }

  prefixes.push(createEmptyPrefix(end));
  return {prefixes, arcs, finalArcs};
}
