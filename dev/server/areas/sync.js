// Stand-ins and sample content for sync.
export const syncDev = {};
