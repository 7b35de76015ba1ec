// Font files that an export needs besides its own. A phone has system fonts for every script.
export const fonts = { extraFor: () => [] };
