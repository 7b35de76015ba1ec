// What waits for the user under Orders: unread messages, bids to choose or pay, jobs to start.
import { useQuery } from '@tanstack/react-query';

import { commissionsApi } from '../services/api/commissionsApi.js';
import { useUser } from '../stores/sessionStore.js';

export const UNREAD_KEY = ['commissions', 'unread'];

export function useUnreadMessages() {
  const { data = {} } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: commissionsApi.unread,
    enabled: Boolean(useUser()),
    refetchInterval: 60_000,
  });
  const { mine = 0, jobs = 0, requestsToDecide = 0, jobsToStart = 0 } = data;
  const waiting = { mine: mine + requestsToDecide, jobs: jobs + jobsToStart };
  return { ...waiting, total: waiting.mine + waiting.jobs };
}
