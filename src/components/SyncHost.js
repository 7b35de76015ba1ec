export const SyncHost = () => null;
