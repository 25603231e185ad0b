import type {TokenPair} from '../../src/shared/api/types';
import type {TokenStorage} from '../../src/shared/services/deviceServices';

export class FakeTokenStorage implements TokenStorage {
  tokens: TokenPair | null = null;

  async readTokens() {
    return this.tokens;
  }

  async writeTokens(tokens: TokenPair) {
    this.tokens = tokens;
  }

  async clearTokens() {
    this.tokens = null;
  }
}
