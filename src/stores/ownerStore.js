// Whose data is open: the signed-in account's, or the device's own while signed out.
import { create } from 'zustand';

export const LOCAL_OWNER = 'local';

export const useOwner = create(() => ({ owner: LOCAL_OWNER }));

export const currentOwner = () => useOwner.getState().owner;

const loaders = [];

/** `load(owner)` is awaited at start and at every change of account. Register it at import. */
export const onOwnerChange = (load) => loaders.push(load);

export async function switchOwner(owner) {
  useOwner.setState({ owner });
  await Promise.all(loaders.map((load) => load(owner)));
}
