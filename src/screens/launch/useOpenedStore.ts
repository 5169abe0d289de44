import { useEffect, useState } from 'react';

import { openStore } from '../../app/core/openStore';
import { useServices, type Services } from '../../app/core/services';
import type { AppStore } from '../../app/core/store';

type OpeningStore = { store: AppStore | null; hasFailed: boolean; retry: () => void };

/**
 * Android can mount the app anew while its JavaScript, with any running job, lives on. That must not open a
 * second store: two of them would write over each other.
 */
const openings = new WeakMap<Services, Promise<AppStore>>();

export function useOpenedStore(): OpeningStore {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const opening = openings.get(services) ?? openStore(services);
    openings.set(services, opening);
    opening.then(setStore, () => {
      openings.delete(services);
      setHasFailed(true);
    });
  }, [services, hasFailed]);

  return { store, hasFailed, retry: () => setHasFailed(false) };
}
