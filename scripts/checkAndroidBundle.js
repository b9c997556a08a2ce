// Checks that the Android export in the given directory holds the app and no development code.

import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE =
  /^\/(dev|scripts|test)\/|\/node_modules\/(sql\.js|react-native-web)\//;

const bundleDirectory = path.join(process.argv[2], '_expo/static/js/android');
const mapFileName = readdirSync(bundleDirectory).find(name =>
  name.endsWith('.map'),
);
const {sources} = JSON.parse(
  readFileSync(path.join(bundleDirectory, mapFileName), 'utf8'),
);

assert(sources.includes('/index.js'), `${mapFileName} does not list /index.js`);
assert.deepEqual(
  sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
  [],
);
console.log(
  `The Android bundle has ${sources.length} sources and no development code.`,
);
