import type { Handover } from '@livewind/core';

import type { Stop } from '@device/foreground';

/** The phone's side. Each system stores the newest hand-over, so a closed watch app gets it at its next launch. */
export interface WatchLink {
  /** Calls `issue` at once, and again whenever the system needs the hand-over anew. */
  offer: (issue: () => Handover) => Stop;
}

/** The watch's side. */
export interface PhoneLink {
  /** One from each phone that the watch has known. */
  readAll: () => Promise<string[]>;
  onChange: (listener: () => void) => Stop;
  mayCarryToken: (server: string) => boolean;
}
