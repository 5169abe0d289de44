import type { ComponentType, Ref } from 'react';

import type { FileUri } from './files';

export interface Shutter {
  /** Takes a photo and leaves it in the cache. */
  takePhoto(): Promise<FileUri>;
}

export type ViewfinderProps = {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady: () => void;
  onFailure: () => void;
};

export interface Camera {
  /** Fills its parent. Its shutter works once `onReady` has been called. */
  Viewfinder: ComponentType<ViewfinderProps>;
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, where the system still asks it, and gives the answer. */
  askPermission(): Promise<boolean>;
}
