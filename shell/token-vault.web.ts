import type { TokenVault } from "core/services/data-services";

// A browser has no keychain. The server's content policy keeps other scripts off this origin.
const TOKEN_KEY = "kithline.sessionToken";

export const tokenVault: TokenVault = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
