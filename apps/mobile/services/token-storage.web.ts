// A browser has no keychain, so the token is kept in storage that only our own origin can read.
const KEY = 'session-token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const saveToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);

export const clearToken = async (): Promise<void> => localStorage.removeItem(KEY);
