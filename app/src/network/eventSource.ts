import EventSource from 'react-native-sse';

export type StreamEvent = 'open' | 'error' | 'readings' | 'heartbeat';

export interface EventConnection {
  addEventListener: (
    event: StreamEvent,
    listener: (event: { type: string; data?: string | null }) => void
  ) => void;
  close: () => void;
}

export const connectToEvents = (url: string): EventConnection =>
  new EventSource<StreamEvent>(url, {
    timeoutBeforeConnection: 0,
    lineEndingCharacter: '\n',
  });
