// Providers and navigation. `device` holds the adapters that the entry point chose.
import './src/polyfills.js';
import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary.js';
import { StartGate } from './src/components/StartGate.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { queryClient } from './src/services/api/queryClient.js';

export function App({ device }) {
  return (
    <SafeAreaProvider>
      <StartGate device={device}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </QueryClientProvider>
      </StartGate>
    </SafeAreaProvider>
  );
}
