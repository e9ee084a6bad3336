// Behaves as expo-file-system 55 does: creating an existing item or deleting a missing one throws.

export const contentsByUri = new Map();
export const Paths = { cache: 'file:///cache' };

class FileSystemItem {
  constructor(...pathParts) {
    this.uri = pathParts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    contentsByUri.set(this.uri, '');
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of contentsByUri.keys()) if (uri.startsWith(this.uri)) contentsByUri.delete(uri);
  }
}

export class Directory extends FileSystemItem {}

export class File extends FileSystemItem {
  get size() {
    return contentsByUri.get(this.uri).length;
  }

  async bytes() {
    return new TextEncoder().encode(contentsByUri.get(this.uri));
  }

  write(text) {
    contentsByUri.set(this.uri, text);
  }

  move(destination) {
    destination.create();
    destination.write(contentsByUri.get(this.uri));
    this.delete();
  }
}
