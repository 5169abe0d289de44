import { randomUUID } from 'node:crypto';
import { createElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { ViewfinderProps } from '../../src/device/camera';
import { Gate } from './gate';
import type { TestDisk } from './testDisk';
import { plainPhoto, type TestFile } from './testPhotos';

/** Behaves as an iPhone's. Android's never answers a shutter that is pressed too early. */
export function createTestCamera(disk: TestDisk) {
  const gate = new Gate();
  const camera = {
    hasPermission: true,
    isUsedByAnotherApp: false,
    /** What the next shots show. After these, a plain page. */
    scenes: [] as TestFile[],
    /** Holds back a viewfinder's start and its photos, until the returned function is called. */
    hold: gate.hold,
    isAllowed: async () => camera.hasPermission,
    askPermission: async () => camera.hasPermission,
    takePhoto,
    Viewfinder,
  };

  /** For tests without screens, so it needs no viewfinder. */
  async function takePhoto() {
    const { bytes } = camera.scenes.shift() ?? (await plainPhoto());
    const uri = disk.files.cacheUri(`Camera/${randomUUID()}.jpg`);
    await disk.files.write(uri, bytes);
    return uri;
  }

  function Viewfinder({ ref, isTorchOn, onReady, onFailure }: ViewfinderProps) {
    const status = useRef<'stopped' | 'ready' | 'shooting'>('stopped');

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (status.current !== 'ready') throw new Error(`The camera is ${status.current}.`);
        status.current = 'shooting';
        await gate.opened;
        const uri = await takePhoto();
        status.current = 'ready';
        return uri;
      },
    }));

    const start = useEffectEvent(() => {
      if (camera.hasPermission && !camera.isUsedByAnotherApp) status.current = 'ready';
      else onFailure();
      // An iPhone reports this even after a failure.
      onReady();
    });
    useEffect(() => void gate.opened.then(() => start()), []);

    return createElement('View', { testID: 'viewfinder', isTorchOn });
  }

  return camera;
}
