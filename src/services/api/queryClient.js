// The cache of server reads.
import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient();
