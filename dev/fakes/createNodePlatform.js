import {readFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {createFakePlatform} from './createFakePlatform.js';

const bytesByFileName = new Map();

/** npm scripts and Jest both run in the project root. */
async function readGeneratedFile(fileName) {
  if (!bytesByFileName.has(fileName)) {
    bytesByFileName.set(
      fileName,
      readFileSync(path.resolve('assets/generated', fileName)),
    );
  }
  return bytesByFileName.get(fileName);
}

/** `node --jitless` has no WebAssembly, so the benchmarks use the asm.js build there. */
async function loadSqlJs() {
  if (typeof WebAssembly === 'undefined') {
    const {default: initSqlAsmJs} =
      await import('sql.js/dist/sql-asm-memory-growth.js');
    return initSqlAsmJs();
  }
  return initSqlJs();
}

/** The fake platform for tests, the replay command and benchmarks. */
export async function createNodePlatform(overrides) {
  return createFakePlatform(
    {SQL: await loadSqlJs(), readGeneratedFile},
    overrides,
  );
}
