/** The size in bytes of each file, by URI. */
export const fileSizes = new Map();
export const createUploadTask = jest.fn();

/** The part of expo-file-system's File and Directory that the adapters use, in memory. */
class Entry {
  static downloadFileAsync = jest.fn();
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    if (!this.uri.startsWith('file://')) throw new Error(`URI ${this.uri} is not absolute`);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get parentDirectory() {
    return new Entry(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  get size() {
    return fileSizes.get(this.uri) ?? 0;
  }
  get exists() {
    return this.listUris().length > 0;
  }
  listUris() {
    return [...fileSizes.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  create() {}
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listUris()) fileSizes.delete(uri);
  }
  async copy(destination) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    fileSizes.set(destination.uri, this.size);
  }
  createUploadTask(url, options) {
    return createUploadTask(this.uri, url, options);
  }
}

export const File = Entry;
export const Directory = Entry;
export const Paths = {
  document: new Entry('file:///data/user/0/org.example.app/files'),
  cache: new Entry('file:///data/user/0/org.example.app/cache'),
};
export const EXTERNAL_APP_URI = 'file:///sdcard/Android/data/org.example.app';
