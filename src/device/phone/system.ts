import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { System } from '../system';

// Left alone, netinfo on iOS asks a Google server every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneSystem: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  now: () => new Date(),
  locale: () => getLocales()[0],
  newId: randomUUID,
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  // Null means that the phone does not know yet.
  watchConnection: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  openSettings: () => Linking.openSettings(),
  vibrate: () => attempt(impactAsync(ImpactFeedbackStyle.Light)),

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  keepAwake() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    attempt(activation);
    return () => attempt(activation.then(() => deactivateKeepAwake(tag)));
  },
};

/** For comforts that the work goes on without. Android refuses them while the app has no activity. */
function attempt(comfort: Promise<void>): void {
  comfort.catch(() => {});
}
