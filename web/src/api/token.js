const KEY = 'eqi.web.token';
const listeners = new Set();

export const readToken = () => localStorage.getItem(KEY);

const announce = () => listeners.forEach((listener) => listener());

/** Stores the token, or forgets it when given null. */
export function writeToken(token) {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
  announce();
}

export function onTokenChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// Signing in or out in one tab does so in all. The key is null when storage was cleared.
window.addEventListener('storage', ({ key }) => (key === KEY || key === null) && announce());
