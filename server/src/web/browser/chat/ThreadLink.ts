import {
  earlierQuery,
  hasGap,
  loadMissed,
  mergeMessages,
  type BuyerChat,
  type ChatMode,
  type Message,
  type NewMessage,
  type Page,
  type ServerEvents,
} from '@rumfa/contract';
import { io, type Socket } from 'socket.io-client';
import { callApi } from './api';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

interface ThreadState {
  messages: Message[];
  mode: ChatMode | null;
  line: 'connecting' | 'live' | 'offline' | 'gone';
}

export const unopenedThread: ThreadState = {
  messages: [],
  mode: null,
  line: 'connecting',
};

/** Keeps one chat whole and in order over a connection that comes and goes. */
export class ThreadLink {
  private state = unopenedThread;
  private readonly path: string;
  private readonly socket: Socket<ServerEvents>;
  private retries = 0;
  private retryTimer?: number;

  constructor(
    chatToken: string,
    private readonly onChange: (state: ThreadState) => void,
  ) {
    this.path = `/chats/${chatToken}`;
    this.socket = io({
      auth: { chatToken },
      // Polling comes second, as it needs every request to reach one process.
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      reconnectionDelay: FIRST_RETRY_MS,
      reconnectionDelayMax: LONGEST_RETRY_MS,
      forceNew: true,
    })
      .on('connect', this.catchUp)
      .on('disconnect', this.goOffline)
      .on('connect_error', this.onRefusal)
      .on('conversation:mode', ({ mode }) => this.update({ mode }))
      .on('message:new', message => this.receive([message]));
    window.addEventListener('online', this.reconnect);
    window.addEventListener('offline', this.goOffline);
    document.addEventListener('visibilitychange', this.onReturn);
  }

  async send(message: NewMessage): Promise<void> {
    const sent = await callApi<Page<Message>>(`${this.path}/messages`, message);
    this.receive(sent.data);
  }

  loadEarlier(): void {
    const query = earlierQuery(this.state.messages);
    if (query) {
      this.load(query).catch(this.reconnect);
    }
  }

  close(): void {
    window.removeEventListener('online', this.reconnect);
    window.removeEventListener('offline', this.goOffline);
    document.removeEventListener('visibilitychange', this.onReturn);
    clearTimeout(this.retryTimer);
    this.socket.off().close();
  }

  private update(change: Partial<ThreadState>): void {
    this.state = { ...this.state, ...change };
    this.onChange(this.state);
  }

  private receive(arrived: Message[]): void {
    const messages = mergeMessages(this.state.messages, arrived);
    this.update({ messages });
    if (hasGap(messages)) {
      void this.catchUp();
    }
  }

  private async load(query: string): Promise<string | null> {
    const page = await callApi<Page<Message>>(`${this.path}/messages?${query}`);
    this.update({ messages: mergeMessages(this.state.messages, page.data) });
    return page.nextCursor;
  }

  private reconnectLater(): void {
    const wait = FIRST_RETRY_MS * 2 ** this.retries++;
    clearTimeout(this.retryTimer);
    this.retryTimer = window.setTimeout(
      this.reconnect,
      Math.min(wait, LONGEST_RETRY_MS),
    );
  }

  private readonly catchUp = async (): Promise<void> => {
    try {
      const [{ mode }] = await Promise.all([
        callApi<BuyerChat>(this.path),
        loadMissed(this.state.messages, query => this.load(query)),
      ]);
      this.retries = 0;
      this.update({ mode, line: this.socket.connected ? 'live' : 'offline' });
    } catch {
      this.goOffline();
      this.reconnectLater();
    }
  };

  private readonly goOffline = (): void => this.update({ line: 'offline' });

  private readonly reconnect = (): void => {
    this.socket.disconnect().connect();
  };

  private readonly onReturn = (): void => {
    if (!document.hidden) {
      void (this.socket.connected ? this.catchUp() : this.reconnect());
    }
  };

  // The socket retries a lost connection by itself, but not a refused handshake.
  private readonly onRefusal = ({ message }: Error): void => {
    if (message === 'unauthorized') {
      return this.update({ line: 'gone' });
    }
    this.goOffline();
    if (!this.socket.active) {
      this.reconnectLater();
    }
  };
}
