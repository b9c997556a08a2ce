/**
 * A file of typed arrays that is read without parsing or copying. The header
 * is little-endian 32-bit words: signature, version, then the element count of
 * each section. Each section starts at a multiple of four bytes.
 *
 * A format is `{name, signature, version, sectionTypes}`, where `sectionTypes`
 * maps section names to typed array constructors in file order.
 */

const HEADER_PREFIX_LENGTH = 2;
const ALIGNMENT = 4;

function alignByteCount(byteCount) {
  return Math.ceil(byteCount / ALIGNMENT) * ALIGNMENT;
}

/** `sections` maps each section name to an array of its values. */
export function packSections(sections, {signature, version, sectionTypes}) {
  const arrays = Object.entries(sectionTypes).map(([name, ArrayType]) =>
    ArrayType.from(sections[name]),
  );
  const lengths = arrays.map(array => array.length);
  const parts = [Uint32Array.of(signature, version, ...lengths), ...arrays];
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + alignByteCount(part.byteLength), 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer), offset);
    offset += alignByteCount(part.byteLength);
  }
  return bytes;
}

/** Returns views into `bytes`, whose `byteOffset` must be a multiple of four. */
export function readSections(bytes, {name, signature, version, sectionTypes}) {
  let offset = 0;

  function readArray(ArrayType, length) {
    const start = offset;
    offset += alignByteCount(length * ArrayType.BYTES_PER_ELEMENT);
    if (offset > bytes.length) {
      throw new Error(
        `The ${name} is truncated: expected at least ${offset} bytes, found ${bytes.length}`,
      );
    }
    return new ArrayType(bytes.buffer, bytes.byteOffset + start, length);
  }

  const [foundSignature, foundVersion] = readArray(
    Uint32Array,
    HEADER_PREFIX_LENGTH,
  );
  if (foundSignature !== signature) {
    throw new Error(`The file does not start with the ${name} signature`);
  }
  if (foundVersion !== version) {
    throw new Error(
      `The ${name} has format version ${foundVersion}, expected ${version}`,
    );
  }
  const entries = Object.entries(sectionTypes);
  const lengths = readArray(Uint32Array, entries.length);
  return Object.fromEntries(
    entries.map(([sectionName, ArrayType], index) => [
      sectionName,
      readArray(ArrayType, lengths[index]),
    ]),
  );
}
