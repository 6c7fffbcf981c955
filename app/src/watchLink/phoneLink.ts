import { DeviceEventEmitter } from 'react-native';

import type { PhoneLink } from './contract';
import { HANDOVER_CHANGED, handoverItem } from './handoverItem';

export const phoneLink: PhoneLink = {
  readAll: () => handoverItem.readAll(),
  onChange: (listener) => {
    const heard = DeviceEventEmitter.addListener(HANDOVER_CHANGED, listener);
    return () => heard.remove();
  },
  mayCarryToken: (server) => __DEV__ || /^https:\/\//i.test(server),
};
