/**
 * Keeps the session token in memory in front of `tokenStorage`, whose reads are slow.
 * @param {import('./deviceServices').TokenStorage} tokenStorage
 */
export function createCredentials(tokenStorage) {
  let currentToken = null;

  return {
    getToken: () => currentToken,
    /** Resolves to null if the token is absent or cannot be decrypted. */
    async loadToken() {
      currentToken = await tokenStorage.getToken().catch(() => null);
      return currentToken;
    },
    async saveToken(token) {
      await tokenStorage.setToken(token);
      currentToken = token;
    },
    removeToken() {
      currentToken = null;
      return tokenStorage.removeToken();
    },
  };
}
