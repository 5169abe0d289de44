import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import ErrorState from '../../components/common/ErrorState';
import Loading from '../../components/common/Loading';
import { FONT_ASSETS } from '../../data/fonts';
import { useOpenedStore } from './useOpenedStore';

type LaunchGateProps = { children: ReactNode };

// Expo asks for this before the first render, which would otherwise hide the splash screen.
void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the library are read, then provides the store. */
export default function LaunchGate({ children }: LaunchGateProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { store, hasFailed, retry } = useOpenedStore();
  // Without its fonts the app is plainer, but it works.
  const canShowText = areFontsLoaded || fontError !== null;
  const isReady = canShowText && (store !== null || hasFailed);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!canShowText) return null;
  if (store) return <Provider store={store}>{children}</Provider>;
  if (!hasFailed) return <Loading label="Opening your library…" />;
  return (
    <ErrorState
      title="Couldn’t open your library"
      message="Your phone’s storage didn’t answer. Nothing has been changed or deleted."
      onRetry={retry}
    />
  );
}
