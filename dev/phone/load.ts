import Constants from 'expo-constants';

import { createPhoneDevice } from '../../src/device/phone/device';
import { type Half, ports } from '../half';

export async function load(): Promise<Half> {
  // The server runs on the computer that this bundle came from.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return { device: createPhoneDevice(), serverUrl: `http://${hostname}:${ports.server}` };
}
