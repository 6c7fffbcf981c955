import { describe, expect, it, onTestFinished } from 'vitest';

import { bundleDrivenServer, ServerProcess } from '../support/serverProcess';
import { followStream } from '../support/streamClient';
import { newDatabase, onPostgres, relayTo } from '../support/testDatabase';
import { eventually, startServer } from '../support/testServer';
import {
  BEACH_MAST,
  HVIDE_SANDE,
  LEUCATE,
  PARIS,
  reporting,
} from '../support/wind';

const DMI_OK = {
  id: 'dmi',
  state: 'ok',
  problem: null,
  lastSuccessAt: '2026-07-04T12:00:00Z',
};

const untilShown = (server, ...stations) =>
  eventually(async () =>
    expect(await server.stationIds()).toEqual(stations.map(({ id }) => id))
  );

const startPair = async () => {
  const database = await newDatabase();
  const poller = await startServer(database.env);
  (await poller.feeds()).onStatus(DMI_OK);
  const followerLine = await relayTo(database.env);
  const follower = await startServer(followerLine.env);
  await eventually(async () =>
    expect((await follower.json('/health')).feeds[1]).toMatchObject(DMI_OK)
  );
  return { database, poller, follower, followerLine };
};

describe.runIf(onPostgres)('two servers on one PostgreSQL', () => {
  it('start together on an empty database, and just one polls', async () => {
    const { env } = await newDatabase();
    const servers = await Promise.all([startServer(env), startServer(env)]);
    const polling = () => servers.filter((server) => server.isPolling());
    await eventually(() => expect(polling()).toHaveLength(1));
    await polling()[0].take(reporting(LEUCATE));
    for (const server of servers) await untilShown(server, LEUCATE);
    expect(polling()).toHaveLength(1);
  });

  it('send a reading and its correction once to the streams of both', async () => {
    const { poller, follower } = await startPair();
    const streams = await Promise.all(
      [poller, follower].map(({ url }) => followStream(`${url}/stream`))
    );
    const batch = reporting(HVIDE_SANDE);
    await poller.take(batch);
    await untilShown(follower, HVIDE_SANDE);
    batch.measurements[0].gustKt = 27;
    await poller.take(batch);
    await eventually(() => {
      for (const { readings } of streams)
        expect(readings()).toMatchObject([{ gustKt: null }, { gustKt: 27 }]);
    });
    for (const path of ['/stations', '/health'])
      expect(await follower.json(path)).toEqual(await poller.json(path));
  });

  it('both drop a station that has moved inland', async () => {
    const { poller, follower } = await startPair();
    await poller.take(reporting(BEACH_MAST));
    await untilShown(follower, BEACH_MAST);
    await poller.take(reporting({ ...BEACH_MAST, ...PARIS }));
    await untilShown(follower);
  });

  it('catch up after a lost connection', async () => {
    const { poller, follower, followerLine } = await startPair();
    const stream = await followStream(`${follower.url}/stream`);
    const bringBack = followerLine.takeAway();
    await poller.take(reporting(LEUCATE));
    expect(await follower.stationIds()).toEqual([]);
    bringBack();
    await untilShown(follower, LEUCATE);
    await eventually(() => expect(stream.readings()).toHaveLength(1));
  });

  it('each poll while the database is away, and share it all afterwards', async () => {
    const { database, poller, follower } = await startPair();
    const bringBack = database.takeAway();
    await follower.take(reporting(HVIDE_SANDE));
    await poller.take(reporting(LEUCATE));
    await untilShown(follower, HVIDE_SANDE);
    bringBack();
    await untilShown(poller, HVIDE_SANDE, LEUCATE);
    await untilShown(follower, HVIDE_SANDE, LEUCATE);
    await eventually(() =>
      expect(poller.isPolling()).toBe(!follower.isPolling())
    );
  }, 60_000);

  it('go on within 15 s when the poller is killed', async () => {
    const { env } = await newDatabase();
    const { file, remove } = bundleDrivenServer();
    onTestFinished(remove);
    const poller = new ServerProcess(file);
    onTestFinished(() => poller.kill());
    await poller.start(env);
    await poller.order('take', reporting(LEUCATE));
    const follower = await startServer(env);
    await poller.order('take', reporting(HVIDE_SANDE));
    await untilShown(follower, HVIDE_SANDE, LEUCATE);
    expect(follower.isPolling()).toBe(false);

    await poller.kill();
    await expect.poll(follower.isPolling, { timeout: 15_000 }).toBe(true);
    await follower.take(reporting(BEACH_MAST));
    await untilShown(follower, HVIDE_SANDE, LEUCATE, BEACH_MAST);
  }, 60_000);
});
