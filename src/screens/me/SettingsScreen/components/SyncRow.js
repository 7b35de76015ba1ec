export const SyncRow = () => null;
