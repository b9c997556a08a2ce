import {hasSimplifiedCharacter, normalizeVariants} from './variants.js';

export const CLAUSE_SEPARATOR = '\n';
/** Replaces a run of letters or digits, so that 個 in "3 個" starts no clause. */
const FOREIGN_MARK = 'x';

const QUOTATION_MARKS = /[「」『』《》〈〉“”"]/g;
const FOREIGN_RUN = / *[a-z\dａ-ｚ０-９][a-z\dａ-ｚ０-９ .%'-]*/gi;
const CLAUSE = /x?[\u3400-\u9fff][\u3400-\u9fffx]*/g;
const LONG_REPETITION = /([\u3400-\u9fff]{1,2}?)\1{3,}/g;

/** A longer clause that recurs is a quotation or boilerplate. */
const MAX_REPEATABLE_LENGTH = 5;

function isCounted(clause, occurrenceNumber, isForum) {
  if (clause.length > MAX_REPEATABLE_LENGTH) {
    return occurrenceNumber === 1;
  }
  // A forum repeats its catchphrases, so n occurrences count as the root of n.
  return !isForum || Number.isInteger(Math.sqrt(occurrenceNumber));
}

/**
 * Splits a source's text at punctuation and spaces, and drops Simplified and
 * repeated clauses. Returns one string in which CLAUSE_SEPARATOR ends each.
 */
export function extractClauses({text, isForum}) {
  const markedText = normalizeVariants(text)
    .replace(QUOTATION_MARKS, '')
    .replace(FOREIGN_RUN, FOREIGN_MARK)
    .replace(LONG_REPETITION, '$1$1$1');
  const occurrenceCounts = new Map();
  const clauses = [];
  for (const clause of markedText.match(CLAUSE) ?? []) {
    const count = (occurrenceCounts.get(clause) ?? 0) + 1;
    occurrenceCounts.set(clause, count);
    if (isCounted(clause, count, isForum) && !hasSimplifiedCharacter(clause)) {
      clauses.push(clause + CLAUSE_SEPARATOR);
    }
  }
  return clauses.join('');
}
