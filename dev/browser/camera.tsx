import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';

import type { Camera, ViewfinderProps } from '../../src/device/camera';
import { DESK_SIZE, drawHandoutOnDesk } from '../handout';
import { saveToCache } from './files';

/** Looks at a drawn handout, and turns to its next page after each shot. */
function Viewfinder({ ref, isTorchOn, onReady, onFailure }: ViewfinderProps): ReactElement {
  const scene = useRef<HTMLImageElement>(null);
  const [pageNumber, setPageNumber] = useState(1);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = new OffscreenCanvas(DESK_SIZE.width, DESK_SIZE.height);
      if (scene.current) photo.getContext('2d')?.drawImage(scene.current, 0, 0);
      setPageNumber(pageNumber + 1);
      return saveToCache(await photo.convertToBlob({ type: 'image/jpeg' }), 'Camera', 'jpg');
    },
  }));

  return (
    <img
      ref={scene}
      alt=""
      src={`data:image/svg+xml,${encodeURIComponent(drawHandoutOnDesk(pageNumber))}`}
      style={{ ...FILL, filter: isTorchOn ? 'brightness(1.15)' : 'none' }}
      onLoad={onReady}
      onError={onFailure}
    />
  );
}

export const browserCamera: Camera = {
  Viewfinder,
  isAllowed: async () => true,
  askPermission: async () => true,
};

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
