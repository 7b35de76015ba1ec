// The session token, in localStorage.
export const TOKEN_KEY = 'beadlark.session';

export const token = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (value) => localStorage.setItem(TOKEN_KEY, value),
  remove: async () => localStorage.removeItem(TOKEN_KEY),
};
