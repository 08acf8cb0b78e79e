import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '@/api/queryClient';
import { Entrance } from '@/navigation/Entrance';
import { ScreenBoundary } from '@/navigation/ScreenBoundary';
import { ThemeProvider } from '@/theme';

const signedOutQueries = createQueryClient();

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <QueryClientProvider client={signedOutQueries}>
          <StatusBar style="dark" />
          <ScreenBoundary>
            <Entrance />
          </ScreenBoundary>
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
