const getSecretName = userId => `token.${userId}`;

/** One user's bearer token, which is stored only in the keychain. */
export class Credentials {
  token = null;
  #keychain;
  #secretName;
  #replacement = Promise.resolve();

  constructor(keychain, userId) {
    this.#keychain = keychain;
    this.#secretName = getSecretName(userId);
  }

  async loadToken() {
    this.token = await this.#keychain.getSecret(this.#secretName);
  }

  async saveToken(token) {
    this.token = token;
    await this.#keychain.setSecret(this.#secretName, token);
  }

  async deleteToken() {
    await this.#keychain.deleteSecret(this.#secretName);
  }

  /** A failed save is harmless: the stored token is still valid and is renewed again. */
  renewToken(token) {
    this.saveToken(token).catch(() => {});
  }

  /** @param {Promise<{token: string}>} sessionRequest A request that revokes the current token. */
  replaceToken(sessionRequest) {
    const replacement = sessionRequest.then(({token}) => this.saveToken(token));
    this.#replacement = replacement.catch(() => {});
    return replacement;
  }

  waitForReplacement() {
    return this.#replacement;
  }
}
