import { useEffect, useState } from 'react';

import { openStore } from '../../app/core/openStore';
import { useServices } from '../../app/core/services';
import type { AppStore } from '../../app/core/store';
import { ignoreFailure } from '../../lib/errors';

type OpeningStore = { store: AppStore | null; hasFailed: boolean; retry: () => void };

export function useOpenedStore(): OpeningStore {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    let isCurrent = true;
    const opening = openStore(services);
    opening.then(
      (opened) => isCurrent && setStore(opened.store),
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
      opening.then(({ close }) => close()).catch(ignoreFailure);
    };
  }, [services, hasFailed]);

  return { store, hasFailed, retry: () => setHasFailed(false) };
}
