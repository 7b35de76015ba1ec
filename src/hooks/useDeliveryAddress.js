// Where parcels go: the address last typed on this device, or else that of the latest order.
import { useQuery } from '@tanstack/react-query';
import { shopApi } from '../services/api/shopApi.js';
import { createStoredStore } from '../stores/createStoredStore.js';
import { useUser } from '../stores/sessionStore.js';

const useTyped = createStoredStore({
  name: 'address',
  defaults: { address: null },
  perOwner: true,
});

const setAddress = (address) => useTyped.setState({ address });

/** Gives `[address, setAddress]`; the address is null until there is one. */
export function useDeliveryAddress() {
  const typed = useTyped(({ address }) => address);
  const { data } = useQuery({
    queryKey: ['shop', 'address'],
    queryFn: shopApi.lastAddress,
    enabled: Boolean(useUser()) && !typed,
  });
  return [typed ?? data?.address ?? null, setAddress];
}
