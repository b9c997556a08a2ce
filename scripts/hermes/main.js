// Runs the engine under the Hermes command-line VM and checks that its output equals Node's.

import {transformSync} from '@babel/core';
import {buildSync} from 'esbuild';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {DEFAULT_SETTINGS} from '../../services/settings/schema.js';
import {typeSamples} from './typeSamples.js';

const PROGRAM_PATH = '.cache/hermesProgram.js';
const VM_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

// The command-line VM is older than the phone's, which has this method.
const AT_POLYFILL = `[Array, String].forEach(function (type) {
  Object.defineProperty(type.prototype, 'at', {value: function (index) {
    return this[index < 0 ? this.length + index : index];
  }});
});`;

const KEY_SCRIPTS = [
  'j i v u l l t t z o o Space',
  'r u p w w u o o w w u o o f u c p c l Down Space ,',
  'f d Sym+Backspace PageDown Right',
  'x u p u m m o o Space',
  '= 1 2 * ( 3 + 0 . 1 ) / 7 Up = 5 / 0 Space Escape',
  'Sym Space Shift+Space Shift+o k',
  ...fc
    .sample(
      fc.array(
        fc.constantFrom(
          ...'abcdefghijklmnopqrstuvwxyz',
          'Backspace',
          'Space',
          'Up',
        ),
        {minLength: 30},
      ),
      {seed: 1, numRuns: 20},
    )
    .map(keys => keys.join(' ')),
];

const SAMPLES = [
  {},
  {singleTapOn: true},
  {script: 'simp', abbrevOn: false},
].flatMap(overrides =>
  KEY_SCRIPTS.map(keys => ({
    keys,
    settings: {...DEFAULT_SETTINGS, ...overrides},
  })),
);

/** The VM reads no files, so the program holds the engine, its data and the samples. */
function createProgram(conversionBytes) {
  const [bundle] = buildSync({
    entryPoints: ['scripts/hermes/typeSamples.js'],
    bundle: true,
    globalName: 'engine',
    write: false,
  }).outputFiles;
  const {code} = transformSync(bundle.text, {
    filename: PROGRAM_PATH,
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [['babel-preset-expo', {enableBabelRuntime: false}]],
    caller: {name: 'metro', platform: 'android'},
  });

  return `${AT_POLYFILL}${code}
    var text = ${JSON.stringify(conversionBytes.toString('latin1'))};
    var bytes = new Uint8Array(text.length);
    for (var index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
    print(engine.typeSamples(bytes, ${JSON.stringify(SAMPLES)}).join('\\n'));`;
}

const conversionBytes = readFileSync('assets/generated/conversion.bin');
mkdirSync('.cache', {recursive: true});
writeFileSync(PROGRAM_PATH, createProgram(conversionBytes));

const vmPath = `node_modules/hermes-engine-cli/${VM_DIRECTORIES[process.platform]}/hermes`;
const hermesLines = execFileSync(vmPath, ['-O', '-w', PROGRAM_PATH], {
  encoding: 'utf8',
  maxBuffer: Infinity,
})
  .trimEnd()
  .split('\n');

assert.deepEqual(hermesLines, typeSamples(conversionBytes, SAMPLES));
console.log(`Hermes and Node agree on ${hermesLines.length} key presses.`);
