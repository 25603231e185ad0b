import type {TokenPair} from '../api/types';
import type {DateTimeSettings} from '../time';

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}

export interface DeviceLocale {
  /** Returns an IANA zone name. */
  getTimeZone(): string;
  /** Returns an ISO 3166-1 alpha-2 code. */
  getRegionCode(): string;
  getDateTimeSettings(): DateTimeSettings;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  /** Resolves to null when no tokens are stored, and rejects when they cannot be read. */
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
