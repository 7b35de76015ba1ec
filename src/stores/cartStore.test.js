// Whose cart is shown, and what is stored, as accounts come and go.
import { act, renderHook } from '@testing-library/react-native';
import { memoryStorage } from '../../test/support/memoryDevice.js';
import { setToken } from '../services/api/credentials.js';
import { provideDevice } from '../services/device.js';
import { addToCart, useCartLines } from './cartStore.js';
import { LOCAL_OWNER, switchOwner } from './ownerStore.js';

const add = (id, quantity) =>
  act(async () => addToCart({ id, title: id, images: ['/a'], priceFen: 100, stock: 9 }, quantity));

const become = (owner) =>
  act(async () => {
    setToken(null);
    await switchOwner(owner);
    if (owner !== LOCAL_OWNER) setToken(`token of ${owner}`);
  });

test('a guest’s cart joins the account’s, and no account sees another’s', async () => {
  provideDevice({ storage: memoryStorage() });
  const { result } = renderHook(useCartLines);
  const shown = () => result.current.map(({ quantity, title }) => `${quantity} ${title}`);

  await become('ann');
  await add('iron', 1);
  await become(LOCAL_OWNER);
  expect(shown()).toEqual([]);

  await add('beads', 2);
  await become('ann');
  expect(shown()).toEqual(['1 iron', '2 beads']);

  for (const other of [LOCAL_OWNER, 'mei']) {
    await become(other);
    expect(shown()).toEqual([]);
  }
  await become('ann');
  expect(shown()).toEqual(['1 iron', '2 beads']);
});
