import {assert, bigInt, constantFrom, property, string} from 'fast-check';
import {
  MAX_EXPRESSION_LENGTH,
  MAX_NESTING_DEPTH,
  evaluateExpression,
  isCalculatorCharacter,
} from '../../../engine/calculator/calculator.js';

function createNestedExpression(depth) {
  return `${'('.repeat(depth)}1${')'.repeat(depth)}`;
}

test.each([
  ['12*3+4', '40'],
  ['4+12*3', '40'],
  ['(4+12)*3', '48'],
  ['10-4-3', '3'],
  ['100/10/5', '2'],
  ['-3*-2', '6'],
  ['1--2', '3'],
  ['-(2+3)', '-5'],
  ['0*-1', '0'],
  ['0.1+0.2', '0.3'],
  ['.5*007', '3.5'],
  ['1/3*3', '1'],
  ['2/3', '0.6666666667'],
  ['100/3', '33.3333333333'],
  ['1/4096', '0.000244140625'],
  ['1/3000000000000', '0.0000000000003333333333'],
  ['9007199254740993+1', '9007199254740994'],
  ['1000000000000*1000000000000', '1000000000000000000000000'],
])('evaluates %s as %s', (expression, resultText) => {
  expect(evaluateExpression(expression)).toMatchObject({
    status: 'ok',
    resultText,
  });
});

test.each(['', '-', '12*', '12*-', '(', '(1+2', '5/0.', '.'])(
  'reports "%s" as incomplete',
  expression => {
    expect(evaluateExpression(expression)).toMatchObject({
      status: 'incomplete',
      resultText: '',
    });
  },
);

test.each([
  '5/0',
  '0/0',
  '1/(1/3*3-1)',
  '*2',
  '2**3',
  '5//',
  '1..2',
  '()',
  '1)',
  '2(',
  '(2)3',
  '1e3',
  'this',
])('reports %s as an error', expression => {
  expect(evaluateExpression(expression)).toMatchObject({
    status: 'error',
    resultText: '',
  });
});

test.each([
  ['12*3+4', '12 * 3 + 4'],
  ['-5*(-2+1)', '-5 * (-2 + 1)'],
  ['1--2', '1 - -2'],
  ['12*', '12 *'],
])('displays %s as "%s"', (expression, expectedText) => {
  expect(evaluateExpression(expression).displayText).toBe(expectedText);
});

test.each([
  [MAX_EXPRESSION_LENGTH, 'ok'],
  [MAX_EXPRESSION_LENGTH + 1, 'error'],
])(
  'gives an expression of length %i the status %s',
  (length, expectedStatus) => {
    expect(evaluateExpression('9'.repeat(length)).status).toBe(expectedStatus);
  },
);

test.each([
  [MAX_NESTING_DEPTH, 'ok'],
  [MAX_NESTING_DEPTH + 1, 'error'],
])('gives brackets of depth %i the status %s', (depth, expectedStatus) => {
  expect(evaluateExpression(createNestedExpression(depth)).status).toBe(
    expectedStatus,
  );
});

test('accepts only digits, operators, brackets and the decimal point', () => {
  expect([...'0=9a+-*/ ,(^).'].filter(isCalculatorCharacter).join('')).toBe(
    '09+-*/().',
  );
});

test('returns the dividend exactly after dividing and multiplying by any integer', () => {
  const operand = bigInt({min: 1n, max: 10n ** 19n});

  assert(
    property(operand, operand, (dividend, divisor) => {
      expect(
        evaluateExpression(`${dividend}/${divisor}*${divisor}`).resultText,
      ).toBe(String(dividend));
    }),
    {seed: 1},
  );
});

test('returns a plain decimal or no result for any typed text', () => {
  assert(
    property(string({unit: constantFrom(...'0179+-*/().')}), expression => {
      expect(evaluateExpression(expression).resultText).toMatch(
        /^(-?\d+(\.\d+)?)?$/,
      );
    }),
    {seed: 1, numRuns: 500},
  );
});
