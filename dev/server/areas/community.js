// Stand-ins and sample content for community.
export const communityDev = {};
