import { phoneSystem } from '../../src/device/phone/system';
import type { System } from '../../src/device/system';

/** Expo's clipboard, locale and digests also work in a browser. */
export const browserSystem: System = {
  ...phoneSystem,
  openSettings: async () => window.alert('On a phone, this opens Dogear’s page in the system settings.'),
  vibrate() {},
  keepAwake: () => () => {},

  watchConnection(listener) {
    const tell = (): void => listener(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener('online', tell, { signal: watching.signal });
    window.addEventListener('offline', tell, { signal: watching.signal });
    tell();
    return () => watching.abort();
  },
};
