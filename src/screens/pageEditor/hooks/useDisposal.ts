import { useEffect } from 'react';

import type { SkiaObject } from '../../../imaging/disposal';

/** Skia's canvas takes its picture a moment after React has rendered, and throws if it is gone by then. */
const GRACE_MS = 500;

/** Disposes a Skia object once the component has stopped using it. */
export function useDisposal(object: SkiaObject | null): void {
  useEffect(() => {
    if (object) return () => void setTimeout(() => object.dispose(), GRACE_MS);
  }, [object]);
}
