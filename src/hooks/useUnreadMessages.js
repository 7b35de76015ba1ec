// What waits for the user under Orders: unread messages, and paid jobs that are yet to be started.
import { useQuery } from '@tanstack/react-query';

import { commissionsApi } from '../services/api/commissionsApi.js';
import { useUser } from '../stores/sessionStore.js';

export const UNREAD_KEY = ['commissions', 'unread'];

export function useUnreadMessages() {
  const { data: { mine = 0, jobs = 0, jobsToStart = 0 } = {} } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: commissionsApi.unread,
    enabled: Boolean(useUser()),
    refetchInterval: 60_000,
  });
  return { mine, jobs: jobs + jobsToStart, total: mine + jobs + jobsToStart };
}
