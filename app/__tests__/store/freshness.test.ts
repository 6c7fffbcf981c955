import { HOUR, MINUTE, SECOND } from '@livewind/core';

import { KASTRUP, NOON, readingOf } from '../doubles/coast';
import { openStreams } from '../doubles/eventStream';
import { pass, reportConnection, resetPhone } from '../doubles/phone';
import { runStore } from '../doubles/runStore';
import { startWindServer, type WindServer } from '../doubles/windServer';

let server: WindServer;

const setPhoneClock = (time: number) => {
  server.clockLead += Date.now() - time;
  jest.setSystemTime(time);
};
const reportAged = (minutesOld: number) => {
  server.stations = [
    { ...KASTRUP, latest: readingOf(KASTRUP.id, 18, minutesOld) },
  ];
};

beforeEach(async () => {
  await resetPhone();
  server = startWindServer();
});

describe('the clock', () => {
  it.each([
    ['slow', -HOUR, 80, false],
    ['fast', HOUR, 5, true],
  ])(
    "is the server's on a phone that is an hour %s",
    async (_, error, ageCount, live) => {
      setPhoneClock(NOON + error);
      reportAged(ageCount);
      const app = await runStore();
      expect(app.standing(KASTRUP)).toEqual({
        live,
        ageUnit: 'minutes',
        ageCount,
      });
    }
  );

  it('keeps a reading live at exactly 30 minutes, and not a second longer', async () => {
    reportAged(29.5);
    const app = await runStore();
    await pass(30 * SECOND);
    expect(app.standing(KASTRUP).live).toBe(true);
    await pass(SECOND);
    expect(app.standing(KASTRUP).live).toBe(false);
  });

  it.each([10 * SECOND, HOUR])(
    'greys all until the next fetch when moved back by %d ms',
    async (step) => {
      const app = await runStore();
      await pass(30 * SECOND);
      setPhoneClock(Date.now() - step);
      await pass(SECOND);
      expect(app.standing(KASTRUP).live).toBe(false);
      await pass(30 * SECOND);
      expect(app.standing(KASTRUP)).toMatchObject({ live: true, ageCount: 6 });
    }
  );

  it('is not turned back by an answer that waited out a two-hour sleep', async () => {
    server.delay = 500;
    const app = await runStore();
    jest.setSystemTime(NOON + 2 * HOUR);
    await pass(500);
    expect(app.standing(KASTRUP)).toEqual({
      live: false,
      ageUnit: 'hours',
      ageCount: 2,
    });
  });
});

describe('offline', () => {
  it('begins after 2 minutes without an answer, and ends with the next one', async () => {
    const app = await runStore();
    const seen = () => [app.standing(KASTRUP).live, app.showsBanner()];
    server.reachable = false;
    await pass(2 * MINUTE);
    expect(seen()).toEqual([true, false]);
    await pass(SECOND);
    expect(seen()).toEqual([false, true]);
    server.reachable = true;
    await pass(MINUTE);
    expect(seen()).toEqual([true, false]);
  });

  it("shows the banner at the phone's word, and fetches at once when it is back", async () => {
    const app = await runStore();
    await reportConnection(false);
    expect(app.showsBanner()).toBe(true);
    server.asked = [];
    await reportConnection(true);
    await pass(0);
    expect(app.showsBanner()).toBe(false);
    expect(server.asked).toEqual(['/stations']);
    expect(openStreams()).toHaveLength(1);
  });

  it('greys an old cache on relaunch, with no banner while the first fetch is under way', async () => {
    await (await runStore()).quit();
    jest.setSystemTime(NOON + 10 * MINUTE);
    server.delay = 5 * SECOND;
    const app = await runStore();
    expect(app.standing(KASTRUP)).toMatchObject({ live: false, ageCount: 15 });
    expect(app.showsBanner()).toBe(false);
    await pass(5 * SECOND);
    expect(app.standing(KASTRUP).live).toBe(true);
  });

  it("remembers a slow phone's error on a relaunch without the server", async () => {
    setPhoneClock(NOON - HOUR);
    await (await runStore()).quit();
    jest.setSystemTime(Date.now() + 40 * MINUTE);
    server.reachable = false;
    const app = await runStore();
    expect(app.standing(KASTRUP)).toMatchObject({ live: false, ageCount: 45 });
    expect(app.showsBanner()).toBe(true);
  });
});
