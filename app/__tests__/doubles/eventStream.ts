type Listener = (event: { type: string; data?: string }) => void;

/** Stands for react-native-sse, which like this one never reconnects by itself after an error. */
export class EventStream {
  static all: EventStream[] = [];
  closed = false;
  url: string;
  private listeners: Record<string, Listener | undefined> = {};

  constructor(url: string) {
    this.url = url;
    EventStream.all.push(this);
  }

  addEventListener(type: string, listener: Listener) {
    this.listeners[type] = listener;
  }

  close() {
    this.closed = true;
  }

  send(type: string, data?: unknown) {
    this.listeners[type]?.({ type, data: JSON.stringify(data) });
  }
}

export const openStreams = () =>
  EventStream.all.filter(({ closed }) => !closed);
