import { lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

import { chooseAiClient } from './chooseAiClient';
import SampleAnswersFrame from './SampleAnswersFrame';

const LoadedApp = lazy(async () => {
  const half = Platform.OS === 'web' ? await import('./browser/load') : await import('./phone/load');
  const { device, serverUrl } = await half.load();
  const { ai, hasSampleAnswers } = await chooseAiClient(serverUrl);
  // Only now: in a browser, Skia has to be loaded before any module that uses it.
  const { default: App } = await import('../App');

  const app = <App services={{ ...device, ai }} />;
  return { default: () => (hasSampleAnswers ? <SampleAnswersFrame>{app}</SampleAnswersFrame> : app) };
});

export default function DevApp(): ReactElement {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
