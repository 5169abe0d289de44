import { randomUUID } from 'node:crypto';
import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { ViewfinderProps } from '../../src/device/camera';
import type { TestDisk } from './testDisk';
import { plainPhoto, type TestFile } from './testPhotos';

export function createTestCamera(disk: TestDisk) {
  const camera = {
    hasPermission: true,
    /** What the next shots show. After these, a plain page. */
    scenes: [] as TestFile[],
    isAllowed: async () => camera.hasPermission,
    askPermission: async () => camera.hasPermission,
    takePhoto,
    Viewfinder,
  };

  async function takePhoto() {
    const { bytes } = camera.scenes.shift() ?? (await plainPhoto());
    const uri = disk.files.cacheUri(`Camera/${randomUUID()}.jpg`);
    await disk.files.write(uri, bytes);
    return uri;
  }

  function Viewfinder({ ref, isTorchOn, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    const announceReady = useEffectEvent(onReady);
    useEffect(() => announceReady(), []);
    return createElement('View', { testID: 'viewfinder', isTorchOn });
  }

  return camera;
}
