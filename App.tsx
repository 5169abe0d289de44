import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type Services } from './src/app/core/services';
import ErrorBoundary from './src/components/common/ErrorBoundary';
import InterfaceHost from './src/components/common/InterfaceHost';
import RootNavigator from './src/navigation/RootNavigator';
import LaunchGate from './src/screens/launch/LaunchGate';
import { colors } from './src/styles/theme';

type AppProps = { services: Services };

export default function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <LaunchGate>
            <ErrorBoundary>
              <NavigationContainer>
                <InterfaceHost>
                  <RootNavigator />
                </InterfaceHost>
              </NavigationContainer>
            </ErrorBoundary>
          </LaunchGate>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
