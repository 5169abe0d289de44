import Constants from 'expo-constants';

import type { Device } from '../src/device/device';
import type Ports from './ports';

/** What the phone half and the browser half of the dev entry each provide. */
export type Half = { device: Device; serverUrl: string };

/** Handed over by `app.config.js`. */
export const ports: typeof Ports = Constants.expoConfig?.extra?.ports;
