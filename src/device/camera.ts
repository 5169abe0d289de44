import type { ComponentType, Ref } from 'react';

import type { FileUri } from './files';

export interface Shutter {
  /** Takes one photo at a time and leaves it in the cache. It can still arrive after the viewfinder has gone. */
  takePhoto(): Promise<FileUri>;
}

export type ViewfinderProps = {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady: () => void;
  onFailure: () => void;
};

export interface Camera {
  /** Fills its parent. Its shutter works once `onReady` has been called, unless `onFailure` has too. */
  Viewfinder: ComponentType<ViewfinderProps>;
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, where the system still asks it, and gives the answer. */
  askPermission(): Promise<boolean>;
}
