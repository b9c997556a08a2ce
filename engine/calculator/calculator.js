import jsep from 'jsep';
import {
  addFractions,
  createFraction,
  divideFractions,
  formatFraction,
  multiplyFractions,
  negateFraction,
  subtractFractions,
} from './fraction.js';

export const MAX_EXPRESSION_LENGTH = 64;
export const MAX_NESTING_DEPTH = 10;

const CHARACTER_PATTERN = /^[\d+\-*/().]$/;
const BINARY_OPERATOR_PATTERN = /([\d.)])([+\-*/])/g;
const OPERAND_END_PATTERN = /[\d)]$/;

/** jsep accepts these as exponentiation and a function call. */
const UNSUPPORTED_SYNTAX_PATTERN = /\*\*|[\d.)]\(/;

const BINARY_OPERATIONS = {
  '+': addFractions,
  '-': subtractFractions,
  '*': multiplyFractions,
  '/': divideFractions,
};

export function isCalculatorCharacter(character) {
  return CHARACTER_PATTERN.test(character);
}

/** Puts spaces around binary operators; a sign stays next to its operand. */
function segmentOperators(expression) {
  return expression.replace(BINARY_OPERATOR_PATTERN, '$1 $2 ').trimEnd();
}

function countOpenBrackets(expression) {
  let depth = 0;
  for (const character of expression) {
    if (character === '(') {
      depth += 1;
    } else if (character === ')') {
      depth -= 1;
    }
    if (depth < 0 || depth > MAX_NESTING_DEPTH) {
      throw new RangeError(`bracket depth is outside 0..${MAX_NESTING_DEPTH}`);
    }
  }
  return depth;
}

function evaluateNode(node) {
  if (node.type === 'Literal') {
    return createFraction(node.raw);
  }
  if (node.type === 'UnaryExpression') {
    const operand = evaluateNode(node.argument);
    return node.operator === '-' ? negateFraction(operand) : operand;
  }
  if (node.type === 'BinaryExpression') {
    const applyOperation = BINARY_OPERATIONS[node.operator];
    return applyOperation(evaluateNode(node.left), evaluateNode(node.right));
  }
  throw new SyntaxError(`unsupported node type ${node.type}`);
}

/** Returns null if more input is needed. Throws if `expression` is invalid. */
function computeResult(expression) {
  if (expression.length > MAX_EXPRESSION_LENGTH) {
    throw new RangeError(`expression length exceeds ${MAX_EXPRESSION_LENGTH}`);
  }
  if (![...expression].every(isCalculatorCharacter)) {
    throw new SyntaxError('expression has an unsupported character');
  }
  if (UNSUPPORTED_SYNTAX_PATTERN.test(expression)) {
    throw new SyntaxError('expression has an unsupported operator');
  }

  const missingOperand = OPERAND_END_PATTERN.test(expression) ? '' : '1';
  const missingText =
    missingOperand + ')'.repeat(countOpenBrackets(expression));
  // An incomplete expression parses once its missing text is appended.
  const syntaxTree = jsep(expression + missingText);
  return missingText ? null : formatFraction(evaluateNode(syntaxTree));
}

/**
 * Evaluates `expression`, which has no leading '='. `status` is 'ok',
 * 'incomplete' or 'error', and `resultText` is '' unless it is 'ok'.
 */
export function evaluateExpression(expression) {
  const displayText = segmentOperators(expression);
  try {
    const resultText = computeResult(expression);
    return resultText === null
      ? {status: 'incomplete', resultText: '', displayText}
      : {status: 'ok', resultText, displayText};
  } catch {
    return {status: 'error', resultText: '', displayText};
  }
}
