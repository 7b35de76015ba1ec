// Signing in, profiles and feedback.
export const accountsArea = {};
