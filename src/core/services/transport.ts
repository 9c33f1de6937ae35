export interface PeerAddress {
  host: string;
  port: number;
}

/** An ordered byte stream whose chunk boundaries are arbitrary. */
export interface Connection {
  readonly remoteHost: string;
  /** Resolves to the next chunk, or null once the connection has closed or failed. */
  readChunk(): Promise<Uint8Array | null>;
  /** Rejects once the connection is closed. Await each write before the next. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Idempotent. Queued writes may be discarded, so close only after the peer's reply. */
  close(): void;
}

export interface ConnectionListener {
  readonly port: number;
  close(): Promise<void>;
}

/** TCP on the local network. */
export interface Transport {
  /** Listens on `preferredPort`, or on any free port when that one is taken or 0. */
  listen(
    preferredPort: number,
    onConnection: (connection: Connection) => void,
  ): Promise<ConnectionListener>;
  connect(address: PeerAddress, timeoutMs: number): Promise<Connection>;
  /** This device's IPv4 addresses; empty when it has none. */
  getLocalHosts(): Promise<string[]>;
  /** Only for wording a failure: a hotspot host or a VPN reports false and can still sync. */
  isOnWifi(): Promise<boolean>;
}
