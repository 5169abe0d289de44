import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createElement, useEffect, useEffectEvent } from 'react';

import { FakeAiClient } from '../../dev/ai/FakeAiClient';
import { nodeFontFiles } from '../../dev/node/fontFiles';
import { createNodePhotoConverter } from '../../dev/node/photoConverter';
import { loadSkia } from '../../dev/node/skia';
import { openStore } from '../../src/app/core/openStore';
import type { Services } from '../../src/app/core/services';
import type { PdfPageProps } from '../../src/device/pdfViews';
import type { Locale, System } from '../../src/device/system';
import { createTestCamera } from './testCamera';
import { TestDisk } from './testDisk';
import { TestPickers } from './testPickers';
import { TestSharing } from './testSharing';

const phones: TestPhone[] = [];

afterEach(async () => {
  for (const { disk } of phones.splice(0)) {
    disk.killApp();
    await disk.settle();
    fs.rmSync(disk.root, { recursive: true });
  }
});

/** A phone for one test, with real files and real Skia. */
export class TestPhone {
  readonly disk = new TestDisk();
  readonly camera = createTestCamera(this.disk);
  readonly pickers = new TestPickers(this.disk);
  readonly sharing = new TestSharing(this.disk);
  readonly ai = new FakeAiClient();
  clipboard = '';
  hasOpenedSettings = false;
  locale: Locale = { languageTag: 'en-GB', regionCode: 'GB' };
  /** Stops the clock at a time of the test's choosing. */
  now: Date | null = null;
  /** The same on every run. Each reading takes a millisecond, so no two moments tie. */
  private runningTime = new Date(2025, 0, 6, 12).getTime();
  private isOnline = true;
  private readonly connectionListeners = new Set<(isOnline: boolean) => void>();

  /** `overrides` take the place of the usual stand-ins, and supply those that few tests need. */
  constructor(readonly overrides: Partial<Services> = {}) {
    phones.push(this);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectionListeners.forEach((listener) => listener(isOnline));
  }

  /** Starts the app without its screens. Whatever was running is killed, so a second call is a restart. */
  async launch() {
    return openStore(await this.createServices());
  }

  /** The services of one launch. */
  async createServices(): Promise<Services> {
    const { files, storage } = this.disk.connect();
    await this.disk.settle();
    return {
      ai: this.ai,
      camera: this.camera,
      datePicker: { kind: 'dialog', ask: missing('datePicker') },
      files,
      fontFiles: nodeFontFiles,
      pdfViews: { Thumbnail: PdfPage, Viewer: PdfPage },
      photoConverter: createNodePhotoConverter(files),
      pickers: this.pickers,
      PictureView: (props) => createElement('View', { testID: 'picture', ...props }),
      printer: { printToFile: missing('printer') },
      sharing: this.sharing,
      skia: await loadSkia(),
      storage,
      system: this.createSystem(),
      viewShot: { capture: missing('viewShot') },
      ...this.overrides,
    };
  }

  private createSystem(): System {
    return {
      appVersion: '1.2.3',
      now: () => new Date(this.now ?? this.runningTime++),
      locale: () => this.locale,
      newId: () => randomUUID(),
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
      watchConnection: (listener) => {
        listener(this.isOnline);
        this.connectionListeners.add(listener);
        return () => this.connectionListeners.delete(listener);
      },
      copyText: async (text) => void (this.clipboard = text),
      openSettings: async () => void (this.hasOpenedSettings = true),
      vibrate: () => {},
      keepAwake: () => () => {},
    };
  }
}

function PdfPage({ uri, pageNumber, onShown }: PdfPageProps) {
  if (!uri.startsWith('file://')) throw new Error(`A PDF view needs an absolute address: ${uri}`);
  if (pageNumber < 1) throw new Error('PDF pages count from 1.');
  const announceShown = useEffectEvent(() => onShown?.());
  useEffect(() => announceShown(), [uri, pageNumber]);
  return createElement('View', { testID: 'pdf-page', uri, pageNumber });
}

function missing(service: keyof Services) {
  return () => Promise.reject(new Error(`Give the TestPhone a ${service} in its overrides.`));
}
