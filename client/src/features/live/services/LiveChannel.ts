// docs/live-updates.md describes the protocol.

export interface Alert {
  kind: 'urgent_transfer' | 'red_vitals';
  visit_id: string;
}

export interface Change {
  resources: string[];
  visit_id: string | null;
  ward_id: string | null;
}

export type LiveEvent =
  | { type: 'ready' | 'heartbeat' | 'access.changed' }
  | ({ type: 'occupancy.changed' } & Change)
  | ({ type: 'alert.raised' } & Alert);

export interface ChannelCredentials {
  apiUrl: string;
  token: string;
  facilityId: string;
}

interface ChannelListeners {
  onEvent: (event: LiveEvent) => void;
  /** `closeCode` is undefined when the socket timed out. */
  onDisconnect: (closeCode?: number) => void;
}

const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 25 s.
const IDLE_TIMEOUT_MS = 35_000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/** An authenticated WebSocket that reconnects until `close` is called. */
export class LiveChannel {
  private socket?: WebSocket;
  /** Runs the timeout of the socket, or the delay before the next one. */
  private timer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    private readonly credentials: ChannelCredentials,
    private readonly listeners: ChannelListeners,
  ) {}

  open(): void {
    this.close();
    const { apiUrl, token, facilityId } = this.credentials;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token, facility_id: facilityId }));
    socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleDisconnect(code);
    // A close event follows every error.
    socket.onerror = () => undefined;
    this.socket = socket;
    this.setTimer(() => this.handleDisconnect(), CONNECT_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = undefined;
    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      // On Android, closing a socket that is still connecting has no effect.
      socket.onopen = () => socket.close();
      socket.close();
    }
  }

  private handleEvent(event: LiveEvent): void {
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
    this.setTimer(() => this.handleDisconnect(), IDLE_TIMEOUT_MS);
    this.listeners.onEvent(event);
  }

  private handleDisconnect(closeCode?: number): void {
    this.close();
    // The jitter spreads out the reconnections of all phones after a server restart.
    this.setTimer(() => this.open(), (this.retryDelayMs * (1 + Math.random())) / 2);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    this.listeners.onDisconnect(closeCode);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
