import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const MAIN_DIRECTORY = 'modules/ime/android/src/main';

export function readSource(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readKotlinClass(className) {
  return readSource(
    `${MAIN_DIRECTORY}/java/${className.replaceAll('.', '/')}.kt`,
  );
}

export function listFiles(directory) {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** Returns the distinct values of the first group of `pattern`, sorted. */
export function findNames(source, pattern) {
  return [
    ...new Set(Array.from(source.matchAll(pattern), match => match[1])),
  ].sort();
}
