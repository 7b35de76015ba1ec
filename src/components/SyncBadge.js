export const SyncBadge = () => null;
