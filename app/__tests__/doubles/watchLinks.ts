import { DeviceEventEmitter } from 'react-native';

/** What either system stores for the watch. */
export const stored: { handovers: string[] } = { handovers: [] };

export const watchConnectivity = {
  updateApplicationContext: jest.fn(({ handover }: { handover: string }) => {
    stored.handovers = [handover];
  }),
  watchEvents: {
    on: (event: string, listener: (payload: unknown) => void) => {
      const heard = DeviceEventEmitter.addListener(`wc:${event}`, listener);
      return () => heard.remove();
    },
  },
};

export const handoverItem = {
  put: jest.fn(async (handover: string) => {
    stored.handovers = [handover];
    DeviceEventEmitter.emit('handoverChanged');
  }),
  readAll: jest.fn(async () => stored.handovers),
};
