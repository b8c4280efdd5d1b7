/** Everything that `core` needs from its host. The app, tests and benchmarks each hand in their own implementation. */
export interface Platform {
  /** How a member recognises this device in a list, such as "iPhone 16" or "Chrome on macOS". */
  name: string;
  storage: KeyValueStorage;
  keyStore: KeyStore;
  crypto: CryptoProvider;
  network: Network;
  tabs: TabCoordinator;
  clock: Clock;
  /** Reports a background failure. `message` is a constant string: members' text never reaches a log. */
  logError: (message: string, error: unknown) => void;
}

export type Bytes = Uint8Array<ArrayBuffer>;
export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
}

export interface KeyValueStorage<Value = Bytes> {
  /** Returns one entry per key, in the order of `keys`. */
  getMany: (keys: readonly string[]) => Promise<(Value | undefined)[]>;
  /** Returns the keys that start with `prefix`, in ascending order. Keys are ASCII. */
  listKeys: (prefix: string) => Promise<string[]>;
  /** Applies all entries atomically and durably. A `null` value deletes its key. */
  writeBatch: (entries: readonly (readonly [key: string, value: Value | null])[]) => Promise<void>;
  clear: () => Promise<void>;
}

/** Secure storage for short secrets. Names match `[A-Za-z0-9._-]+`; values stay under 2 KB. */
export interface KeyStore {
  getSecret: (name: string) => Promise<string | null>;
  setSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
}

export interface Argon2Parameters {
  password: Bytes;
  salt: Bytes;
  memoryKiB: number;
  iterations: number;
  parallelism: number;
  outputLength: number;
}

export interface CryptoProvider {
  subtle: SubtleCrypto;
  getRandomBytes: (length: number) => Bytes;
  deriveArgon2id: (parameters: Argon2Parameters) => Promise<Bytes>;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once, after a clean close or an error. */
  onClose: () => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export interface Network {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
  /** The operating system's connectivity events. They are hints: the heartbeat decides. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** Coordinates the clients that share one storage: the tabs of a browser, or the single process of a phone. */
export interface TabCoordinator {
  /** Runs `task` while holding the lock `name` across all tabs. Rejects if `signal` aborts while waiting. */
  runExclusive: <Result>(name: string, task: () => Promise<Result>, signal?: AbortSignal) => Promise<Result>;
  /** Sends a JSON-compatible message to every other tab. */
  broadcast: (channel: string, message: unknown) => void;
  subscribe: (channel: string, listener: (message: unknown) => void) => Unsubscribe;
}
