import {normalizeVariants} from './variants.js';

export const CLAUSE_SEPARATOR = '\n';
/** Replaces a run of letters or digits, so that 個 in "3 個" starts no clause. */
export const FOREIGN_MARK = 'x';

const QUOTATION_MARKS = /[「」『』《》〈〉“”"]/g;
const FOREIGN_RUN = / *[a-z\dａ-ｚ０-９][a-z\dａ-ｚ０-９ .%'-]*/gi;
const CLAUSE = /x?[\u3400-\u9fff][\u3400-\u9fffx]*/g;

/** A longer clause that recurs is a quotation or boilerplate. */
const MAX_REPEATABLE_LENGTH = 5;

/**
 * Splits `text` at punctuation and spaces. Returns one string in which
 * CLAUSE_SEPARATOR ends each clause.
 */
export function extractClauses(text) {
  const markedText = normalizeVariants(text)
    .replace(QUOTATION_MARKS, '')
    .replace(FOREIGN_RUN, FOREIGN_MARK);
  const seenClauses = new Set();
  const clauses = (markedText.match(CLAUSE) ?? []).filter(clause => {
    if (clause.length <= MAX_REPEATABLE_LENGTH) {
      return true;
    }
    const isFirst = !seenClauses.has(clause);
    seenClauses.add(clause);
    return isFirst;
  });
  return [...clauses, ''].join(CLAUSE_SEPARATOR);
}
