import { NativeModules } from 'react-native';

/** HandoverItem.kt: one item on the Wear data layer. */
export const handoverItem: {
  put: (handover: string) => Promise<void>;
  readAll: () => Promise<string[]>;
} = NativeModules.HandoverItem;

export const HANDOVER_CHANGED = 'handoverChanged';
