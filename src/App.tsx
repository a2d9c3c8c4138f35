import { SafeAreaProviderCompat } from '@react-navigation/elements';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { DoubleTapGuard } from './components/ui/DoubleTapGuard';
import { LoadingState } from './components/ui/QueryView';
import { FILL_STYLE, ThemeProvider } from './components/ui/theme';
import { useColorScheme } from './hooks/useColorScheme';
import { RootNavigator } from './navigation/RootNavigator';
import { RecordsErrorScreen } from './screens/startup/RecordsErrorScreen';
import { useStartup } from './screens/startup/useStartup';
import { ServicesContext } from './services/context';
import type { Services } from './services/services';
import { StoresContext, useStores } from './stores/context';
import { createStores } from './stores/createStores';

function RecordsGate(): ReactElement {
  const { storage, error, openRecords } = useStore(useStores().records);
  if (error !== null) return <RecordsErrorScreen error={error} onRetry={openRecords} />;
  return storage ? <RootNavigator /> : <LoadingState />;
}

function ThemedApp(): ReactElement {
  const canDraw = useStartup();
  const scheme = useColorScheme();
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <DoubleTapGuard>
        <ErrorBoundary>{canDraw && <RecordsGate />}</ErrorBoundary>
      </DoubleTapGuard>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  return (
    <GestureHandlerRootView style={FILL_STYLE}>
      <KeyboardProvider>
        <SafeAreaProviderCompat>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <ThemedApp />
            </StoresContext>
          </ServicesContext>
        </SafeAreaProviderCompat>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
