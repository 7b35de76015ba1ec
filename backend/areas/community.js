// Works, comments, likes, follows and moderation.
export const communityArea = {};
