import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createStore } from './data/createStore';
import { watchDevice } from './data/watchDevice';
import { LocaleProvider } from './i18n/LocaleProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { FaultScreen } from './screens/FaultScreen';
import { ServicesContext } from './services/ServicesContext';
import { StorageGate } from './StorageGate';
import { AppearanceProvider } from './theme/AppearanceProvider';

function renderCrashScreen({ resetErrorBoundary }) {
  return <FaultScreen translationKey="crash" onRetry={resetErrorBoundary} />;
}

export function App({ services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => store.dispatch(watchDevice()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <LocaleProvider>
              <AppearanceProvider>
                <StorageGate>
                  <ErrorBoundary fallbackRender={renderCrashScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </StorageGate>
              </AppearanceProvider>
            </LocaleProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
