// The token that requests carry. It is null while signed out, and once the server refuses it.
import { createStore } from 'zustand/vanilla';

export const credentials = createStore(() => ({ token: null, wasRefused: false }));

export const currentToken = () => credentials.getState().token;

export const setToken = (token) => credentials.setState({ token, wasRefused: false });

/** A late answer to an earlier session leaves the present one alone. */
export function refuseToken(token) {
  if (token && token === currentToken()) credentials.setState({ token: null, wasRefused: true });
}
