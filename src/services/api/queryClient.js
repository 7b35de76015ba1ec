// The cache of what the server has said.
import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call fails at once and says so, where the default would wait in silence.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      gcTime: 24 * 60 * 60_000,
    },
    mutations: { networkMode: 'always' },
  },
});
