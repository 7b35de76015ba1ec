// One request, kept fresh while it is on screen, and the changes that can be made to it.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { mayMove } from '../../../../core/commissions/states.js';
import { UNREAD_KEY } from '../../../hooks/useUnreadMessages.js';
import { commissionsApi } from '../../../services/api/commissionsApi.js';
import { queryClient } from '../../../services/api/queryClient.js';
import { feelSuccess } from '../../../services/haptics.js';

const POLL_MS = 5000;

const keyOf = (id) => ({ queryKey: ['commissions', 'request', id] });

export const useRequest = (id) =>
  useQuery({
    ...keyOf(id),
    queryFn: () => commissionsApi.read(id),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => Boolean(state.data) && state.error?.status !== 404 && POLL_MS,
  });

export async function showRequest(request) {
  // A read that began before the change would put the old state back.
  await queryClient.cancelQueries(keyOf(request.id));
  queryClient.setQueryData(keyOf(request.id).queryKey, request);
}

export const ownBidOn = ({ bids }, user) => bids.find(({ maker }) => maker.id === user?.id);

export function changesTo({ id, status, role }) {
  const recount = () => queryClient.invalidateQueries({ queryKey: UNREAD_KEY });
  function refresh() {
    recount();
    return queryClient.invalidateQueries(keyOf(id));
  }

  // A refusal usually means that the other side moved first, so it too brings a fresh read.
  async function apply(call, show = showRequest) {
    try {
      await show(await call);
      recount();
      feelSuccess();
    } catch (error) {
      refresh();
      throw error;
    }
  }

  return {
    refresh,
    may: (to) => mayMove(status, to, role),
    move: (to, details) => apply(commissionsApi.move(id, { status: to, ...details })),
    setTracking: (tracking) => apply(commissionsApi.setTracking(id, tracking)),
    setAddress: (address) => apply(commissionsApi.setAddress(id, address)),
    bid: (terms) => apply(commissionsApi.bid(id, terms), refresh),
    withdraw: (bid) => apply(commissionsApi.withdrawBid(bid.id), refresh),
  };
}
