import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { createHttpAiClient } from './src/api/httpAiClient';
import { createPhoneDevice } from './src/device/phone/device';

const serverUrl = process.env.EXPO_PUBLIC_API_BASE_URL;
if (!serverUrl?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_API_BASE_URL to the https:// address of the server, then build again.');
}

const services = { ...createPhoneDevice(), ai: createHttpAiClient(serverUrl) };

registerRootComponent(() => createElement(App, { services }));
