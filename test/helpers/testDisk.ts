import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeFiles } from '../../dev/node/files';
import type { Files } from '../../src/device/files';
import type { KeyValueStorage } from '../../src/device/keyValueStorage';

/** `target` is a key or a file's address. */
export type DiskOperation = { kind: 'read' | 'write' | 'remove'; target: string };

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** A phone's real files and its key-value storage, which outlive the app and fail on request. */
export class TestDisk {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'dogear-test-'));
  readonly values = new Map<string, string>();
  /** Runs before each operation of the app. It can throw to fail the operation, or wait to delay it. */
  intercept: (operation: DiskOperation) => unknown = () => {};
  private launchCount = 0;
  private readonly begunChanges: Promise<unknown>[] = [];

  /** For the test's own use. Nothing here is intercepted. */
  get files(): Files {
    return createNodeFiles(this.root);
  }

  /** Every file in the app's folder and its cache. */
  listFiles(): string[] {
    const names = fs.readdirSync(this.root, { recursive: true, encoding: 'utf8' });
    return names.filter((name) => fs.statSync(path.join(this.root, name)).isFile()).sort();
  }

  /** Lets this many writes through, and fails the rest for lack of space. */
  fillAfter(writeCount: number) {
    this.intercept = ({ kind }) => {
      if (kind === 'write' && writeCount-- <= 0) throw new Error('ENOSPC: no space left on device');
    };
  }

  /** Lets this many writes and removals through, and then kills the app. */
  killAppAfter(changeCount: number) {
    this.intercept = ({ kind }) => {
      if (kind !== 'read' && changeCount-- <= 0) this.killApp();
    };
  }

  /** Nothing that the running app does reaches the disk from now on. */
  killApp() {
    this.launchCount++;
  }

  /** Waits for the copies and moves that had already begun, which a kill does not stop. */
  async settle() {
    await Promise.allSettled(this.begunChanges);
  }

  mend() {
    this.intercept = () => {};
  }

  /** What an update does on an iPhone. */
  moveFolder() {
    fs.renameSync(this.root, `${this.root}-moved`);
    this.root += '-moved';
  }

  /** The disk as one launch of the app sees it. The launch before it is killed. */
  connect(): { files: Files; storage: KeyValueStorage } {
    const launch = ++this.launchCount;
    const guard: Guard = async (kind, target) => {
      if (launch === this.launchCount) await this.intercept({ kind, target });
      if (launch !== this.launchCount) throw new Error('The app was killed.');
    };
    const track: Track = (change) => {
      this.begunChanges.push(change);
      return change;
    };
    return { files: guardFiles(this.files, guard, track), storage: createStorage(this.values, guard) };
  }
}

type Guard = (kind: DiskOperation['kind'], target: string) => Promise<void>;
type Track = (change: Promise<void>) => Promise<void>;

function guardFiles(files: Files, guard: Guard, track: Track): Files {
  return {
    ...files,
    read: (uri) => guard('read', uri).then(() => files.read(uri)),
    readBase64: (uri) => guard('read', uri).then(() => files.readBase64(uri)),
    list: (uri) => guard('read', uri).then(() => files.list(uri)),
    write: (uri, bytes) => guard('write', uri).then(() => files.write(uri, bytes)),
    copy: (from, to) => guard('write', to).then(() => track(files.copy(from, to))),
    move: (from, to) => guard('write', to).then(() => track(files.move(from, to))),
    remove: (uri) => guard('remove', uri).then(() => files.remove(uri)),
    async openWriter(uri) {
      await guard('write', uri);
      const { append, close } = await files.openWriter(uri);
      return { append: (bytes) => guard('write', uri).then(() => append(bytes)), close };
    },
  };
}

/** Has the faults of both phones: it cannot read a large value, and it writes several keys one by one. */
function createStorage(values: Map<string, string>, guard: Guard): KeyValueStorage {
  async function getItem(key: string) {
    await guard('read', key);
    const value = values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_MAX_READABLE_BYTES) throw new Error('Row too big to fit');
    return value;
  }
  async function setItem(key: string, value: string) {
    await guard('write', key);
    // By way of UTF-8, as on a phone, which breaks half a surrogate pair.
    values.set(key, Buffer.from(value).toString());
  }
  async function removeItem(key: string) {
    await guard('remove', key);
    values.delete(key);
  }
  async function eachInTurn<Item>(items: readonly Item[], act: (item: Item) => Promise<void>) {
    if (items.length === 0) throw new Error('AsyncStorage refuses an empty list.');
    for (const item of items) await act(item);
  }
  return {
    getItem,
    setItem,
    removeItem,
    getAllKeys: () => guard('read', 'all keys').then(() => [...values.keys()]),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),
    multiSet: (entries) => eachInTurn(entries, ([key, value]) => setItem(key, value)),
    multiRemove: (keys) => eachInTurn(keys, removeItem),
  };
}
