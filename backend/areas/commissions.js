// Requests, bids, chat and earnings.
export const commissionsArea = {};
