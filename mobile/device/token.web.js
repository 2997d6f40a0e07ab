// A browser has no keychain.
const KEY = 'eqi.token';

export const readToken = async () => localStorage.getItem(KEY);
export const saveToken = async (token) => localStorage.setItem(KEY, token);
export const removeToken = async () => localStorage.removeItem(KEY);
