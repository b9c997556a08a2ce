// Reads one JSON case a line from standard input and prints one JSON result a line.

import {createInterface} from 'node:readline';
import {runCase} from './runCase.js';

const lines = createInterface({input: process.stdin, crlfDelay: Infinity});

for await (const line of lines) {
  // trim also removes a byte order mark.
  const caseText = line.trim();
  if (caseText !== '') {
    console.log(JSON.stringify(await runCase(caseText)));
  }
}
