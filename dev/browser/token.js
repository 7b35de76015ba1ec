// Session tokens, in localStorage.
export const TOKEN_KEY = 'beadlark.session';

const item = (key) => ({
  read: async () => localStorage.getItem(key),
  write: async (value) => localStorage.setItem(key, value),
  remove: async () => localStorage.removeItem(key),
});

export const token = { ...item(TOKEN_KEY), toRevoke: item('beadlark.toRevoke') };
