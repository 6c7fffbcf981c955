import {
  isRadarFresh,
  MINUTE,
  RADAR_FRESH_FOR,
  type RadarId,
  radarsIn,
  SECOND,
  WIND_SOURCES,
} from '@livewind/core';

import { causeOf, type Log } from '../log';
import { UpstreamError } from '../upstream/failure';
import type { RadarFile } from './decoding/radarFile';
import type { RadarPicture } from './picture';
import type { ListedPicture } from './sources/source';

const LOOK_EVERY = 30 * SECOND;
/** When a rider names a newer picture, which another server has already. */
const CATCH_UP_EVERY = 2 * SECOND;
/** The app gives up after 10 s. */
const LONGEST_WAIT = 7 * SECOND;
const RELEASE_AFTER = 5 * MINUTE;

export interface KeeperOptions {
  id: RadarId;
  list: () => Promise<ListedPicture[]>;
  decode: (file: RadarFile) => Promise<RadarPicture>;
  onRelease: () => void;
  log: Log;
  signal: AbortSignal;
}

/** Holds one service's newest picture while it is in use. It never fetches on its own. */
export class PictureKeeper {
  private picture: RadarPicture | undefined;
  private listedAt = 0;
  private lookedAt = 0;
  private restMs = 0;
  private problem: string | undefined;
  private looking: Promise<void> | undefined;
  private disuse: NodeJS.Timeout | undefined;

  constructor(private readonly options: KeeperOptions) {}

  get failing(): boolean {
    return this.problem !== undefined;
  }

  /** The picture, if it is fresh and not older than `since`. */
  held(since: number): RadarPicture | undefined {
    const { picture } = this;
    return picture &&
      picture.takenAt >= since &&
      isRadarFresh(picture.takenAt, Date.now())
      ? picture
      : undefined;
  }

  /** Looks for a newer picture when that is due. Gives something to wait for only while `held` has nothing. */
  use(since: number): Promise<void> | undefined {
    this.disuse ??= setTimeout(() => this.release(), RELEASE_AFTER).unref();
    this.disuse.refresh();
    const lacking = !this.held(since);
    const rest = lacking && !this.failing ? CATCH_UP_EVERY : this.restMs;
    // Either way round, so that a clock that is set back does not stop the looking.
    if (!this.looking && Math.abs(Date.now() - this.lookedAt) >= rest)
      this.look();
    return lacking ? this.looking : undefined;
  }

  private look(): void {
    this.looking = new Promise((stopWaiting) => {
      const patience = setTimeout(stopWaiting, LONGEST_WAIT);
      void this.takeNewest()
        .then(
          () => this.report(undefined, 0),
          (error) =>
            this.report(
              causeOf(error),
              error instanceof UpstreamError ? error.retryAfterMs : 0
            )
        )
        .finally(() => {
          this.looking = undefined;
          clearTimeout(patience);
          stopWaiting();
        });
    });
  }

  private async takeNewest(): Promise<void> {
    const { id, list, decode } = this.options;
    const [newest] = (await list())
      .filter(({ listedAt }) => isRadarFresh(listedAt, Date.now()))
      .sort((a, b) => b.listedAt - a.listedAt);
    if (!newest)
      throw new Error(
        `no picture of the last ${RADAR_FRESH_FOR / MINUTE} minutes is listed`
      );
    if (newest.listedAt <= this.listedAt && this.held(0)) return;

    const picture = await decode(await newest.download());
    if (!isRadarFresh(picture.takenAt, Date.now()))
      throw new Error("the picture's own time is too old, or in the future");
    if (!radarsIn(picture.lattice.box).includes(id))
      throw new Error('the picture is of another place');
    this.listedAt = Math.max(newest.listedAt, picture.takenAt);
    if (!this.held(picture.takenAt)) this.picture = picture;
  }

  /** Logs a problem once, however long it lasts. */
  private report(problem: string | undefined, retryAfterMs: number): void {
    const { id, log, signal } = this.options;
    if (problem !== this.problem && !signal.aborted)
      log(
        `${WIND_SOURCES[id].name}'s radar ${problem ? `is not available: ${problem}` : 'is back'}`
      );
    this.problem = problem;
    this.lookedAt = Date.now();
    this.restMs = Math.max(LOOK_EVERY, retryAfterMs);
  }

  private release(): void {
    this.picture = undefined;
    this.disuse = undefined;
    this.options.onRelease();
  }
}
