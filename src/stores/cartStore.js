// The cart, kept over restarts. What was gathered signed out follows the shopper into their account.
import { Problem } from '../../core/Problem.js';
import { joinCarts, MAX_CART_LINES, withLine, withMore } from '../../core/shop/cart.js';
import { credentials } from '../services/api/credentials.js';
import { createStoredStore } from './createStoredStore.js';
import { currentOwner, LOCAL_OWNER, useOwner } from './ownerStore.js';
import { useStore } from 'zustand';

const isLine = ({ productId, priceFen, quantity }) =>
  typeof productId === 'string' && Number.isInteger(priceFen) && quantity > 0;

const FORMAT = {
  name: 'cart',
  defaults: { lines: [] },
  isValid: ({ lines }) => lines.every(isLine),
};
const guestCart = createStoredStore(FORMAT);
const accountCart = createStoredStore({ ...FORMAT, perOwner: true });

const cartOf = (owner) => (owner === LOCAL_OWNER ? guestCart : accountCart);

const change = (edit) => cartOf(currentOwner()).setState(({ lines }) => ({ lines: edit(lines) }));

export const useCartLines = () =>
  useStore(cartOf(useOwner(({ owner }) => owner)), ({ lines }) => lines);

export const addToCart = (product, quantity) =>
  change((lines) => withMore(lines, product, quantity));

export const putInCart = (line) => change((lines) => withLine(lines, line));

export const removeFromCart = (unwanted) =>
  change((lines) =>
    lines.filter((line) => !unwanted.some(({ productId }) => productId === line.productId)),
  );

function join(others) {
  const { lines, leftOver } = joinCarts(cartOf(currentOwner()).getState().lines, others);
  change(() => lines);
  return leftOver;
}

/** Puts back lines that were removed, or ordered before. */
export function returnToCart(lines) {
  if (join(lines).length > 0) throw new Problem('shop.cartFull', { max: MAX_CART_LINES });
}

// The token is set only once the account's own cart has loaded.
credentials.subscribe(({ token }) => {
  const { lines } = guestCart.getState();
  if (token && lines.length > 0) guestCart.setState({ lines: join(lines) });
});
