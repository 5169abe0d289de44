import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { useServices, type Services } from '../../../app/core/services';
import { loadTypesetter, type Typesetter } from '../../../imaging/overlays/typesetter';
import { decodeForPreview } from '../../../imaging/preview';
import { explain } from '../../../lib/errors';
import { useDisposal } from './useDisposal';

/** What the editor draws with: the page's photo and the fonts. */
export type Materials = { source: SkImage; typesetter: Typesetter };

type LoadingMaterials = { materials: Materials | null; failure: string | null; retry: () => void };

export function useMaterials(sourceUri: string): LoadingMaterials {
  const services = useServices();
  const [materials, setMaterials] = useState<Materials | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  useDisposal(materials?.source ?? null);

  useEffect(() => {
    if (failure !== null) return;
    let isCurrent = true;
    loadMaterials(services, sourceUri).then(
      (loaded) => (isCurrent ? setMaterials(loaded) : loaded.source.dispose()),
      (error: unknown) => setFailure(explain(error, 'Its photo couldn’t be read.')),
    );
    return () => void (isCurrent = false);
  }, [services, sourceUri, failure]);

  return { materials, failure, retry: () => setFailure(null) };
}

async function loadMaterials(services: Services, sourceUri: string): Promise<Materials> {
  const { files, skia } = services;
  const typesetter = await loadTypesetter(services);
  return { typesetter, source: decodeForPreview(skia, await files.read(files.libraryUri(sourceUri))) };
}
