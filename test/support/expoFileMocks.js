// In-memory stand-ins for expo-asset and expo-file-system, with the failure
// modes of their Android code. A file's content is a string.

const sharedAssets = new Map();

export const mockDisk = {
  reset() {
    sharedAssets.clear();
    Object.assign(mockDisk, {
      files: new Map(),
      directories: new Set(),
      extractionCount: 0,
      isFull: false,
    });
  },
};

export const Paths = {document: 'documents'};

function joinUri(parts) {
  return parts.map(part => part.uri ?? part).join('/');
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  listUris() {
    return [...mockDisk.files.keys(), ...mockDisk.directories].filter(uri =>
      `${uri}/`.startsWith(`${this.uri}/`),
    );
  }

  get exists() {
    return this.listUris().length > 0;
  }

  create() {
    mockDisk.directories.add(this.uri);
  }

  delete() {
    if (!this.exists) {
      throw new Error(`${this.uri} does not exist`);
    }
    for (const uri of this.listUris()) {
      mockDisk.files.delete(uri);
      mockDisk.directories.delete(uri);
    }
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return mockDisk.files.has(this.uri);
  }

  get size() {
    return mockDisk.files.get(this.uri)?.length ?? null;
  }

  async bytes() {
    return mockDisk.files.get(this.uri);
  }

  async move(destination, {overwrite} = {}) {
    const parent = new Directory(...destination.uri.split('/').slice(0, -1));
    if (!this.exists || !parent.exists || (destination.exists && !overwrite)) {
      throw new Error(`Cannot move ${this.uri} to ${destination.uri}`);
    }
    const content = mockDisk.files.get(this.uri);
    if (mockDisk.isFull) {
      mockDisk.files.set(destination.uri, content.slice(0, 1));
      throw new Error('ENOSPC');
    }
    mockDisk.files.set(destination.uri, content);
    mockDisk.files.delete(this.uri);
    this.uri = destination.uri;
  }
}

/** An asset module is the asset's content. */
export class Asset {
  static fromModule(content) {
    if (!sharedAssets.has(content)) {
      sharedAssets.set(content, new Asset({uri: content}));
    }
    return sharedAssets.get(content);
  }

  constructor({uri}) {
    this.uri = uri;
  }

  async downloadAsync() {
    if (!this.localUri) {
      this.localUri = `cache/${this.uri}`;
      mockDisk.files.set(this.localUri, this.uri);
      mockDisk.extractionCount++;
    }
    return this;
  }
}
