import { MINUTE, RADAR_IDS, radarAnswerSchema } from '@livewind/core';
import { expect, onTestFinished, test, vi } from 'vitest';

import { listenOnLoopback } from '../../../standin/src/loopback';
import { startStandinFeeds } from '../../../standin/src/standinFeeds';
import { looksOf, pixelOf } from '../radar/pictures';
import { eventually, freezeClock, startServer } from '../support/testServer';

const NOW = Date.parse('2027-01-06T10:24:00Z');
const tilePathAt = (lat: number, lon: number) => {
  const { z, x, y } = pixelOf({ lat, lon }, 7).tile;
  return `/radar/${z}/${x}/${y}.png`;
};
const [FRANCE, DENMARK, SLOVENIA] = [
  tilePathAt(47, 2),
  tilePathAt(56, 10),
  tilePathAt(46, 15),
];

const startRadar = async (
  env: NodeJS.ProcessEnv = {},
  onRequest?: (service: string, url: URL) => void
) => {
  freezeClock(NOW);
  const asked: string[] = [];
  const feeds = await startStandinFeeds({
    stations: [],
    onRequest: (service, url) => {
      asked.push(service);
      onRequest?.(service, url);
    },
  });
  onTestFinished(feeds.close);
  const server = await startServer({ ...feeds.env, ...env });
  const looksAt = async (path: string) =>
    new Set(looksOf(Buffer.from(await (await server.ask(path)).arrayBuffer())));
  const answerTo = async (path: string) => {
    const { status, headers } = await server.ask(path);
    return `${status} ${headers.get('cache-control')}`;
  };
  return { ...server, feeds, asked, looksAt, answerTo };
};

test("serves the three services' pictures as one set of tiles, each with its own time", async () => {
  const { json, asked, looksAt, answerTo, feeds } = await startRadar();
  await json('/stations');
  expect(asked).toEqual([]);

  await eventually(async () =>
    expect(radarAnswerSchema.parse(await json('/radar')).areas).toMatchObject([
      {
        id: 'meteofrance',
        at: '2027-01-06T10:20:00Z',
        credit: 'Source : Météo-France',
      },
      { id: 'dmi', at: '2027-01-06T10:10:00Z', credit: 'Source: DMI' },
      { id: 'arso', at: '2027-01-06T10:15:00Z', credit: 'Vir: ARSO' },
    ])
  );
  expect(asked).toHaveLength(6);
  for (const path of [FRANCE, DENMARK, SLOVENIA])
    expect([...(await looksAt(path))]).toEqual(
      expect.arrayContaining(['dry', '0.15 mm/h', '4 mm/h'])
    );
  expect(await looksAt(tilePathAt(42.6, 18.1))).toEqual(new Set(['veil']));

  // A tile is kept only under the time of its own pictures, and never shown under a later one.
  const answers = {
    '': '200 no-store',
    '2027-01-06T10:10:00Z': '200 no-store',
    '2027-01-06T10:21:00Z': '503 no-store',
    'dmi:2027-01-06T10:10:00Z': '200 public, max-age=900, immutable',
    'dmi:2027-01-06T10:10:00Z,arso:2027-01-06T10:15:00Z':
      '200 public, max-age=900, immutable',
    'dmi:2027-01-06T10:00:00Z': '200 no-store',
    'dmi:2027-01-06T10:20:00Z': '503 no-store',
    'dmi:2027-01-06T10:20:00Z,arso:2027-01-06T10:15:00Z': '200 no-store',
  };
  for (const [at, answer] of Object.entries(answers))
    expect(await answerTo(`${DENMARK}?at=${at}`), at).toBe(answer);
  expect(
    await looksAt(
      `${DENMARK}?at=dmi:2027-01-06T10:20:00Z,arso:2027-01-06T10:15:00Z`
    )
  ).toEqual(new Set(['veil']));

  for (const service of asked) feeds.setFault(service, 'failing');
  vi.setSystemTime(NOW + 42 * MINUTE);
  expect(await json('/radar')).toEqual({ areas: [] });
  expect(await json(DENMARK)).toMatchObject({ error: 'radar_unavailable' });
});

test('a missing key and a hanging service leave the third alone', async () => {
  const { json, feeds, asked, lines, looksAt } = await startRadar({
    METEOFRANCE_API_KEY: '',
  });
  feeds.setFault('dmiRadar', 'hanging');
  json('/radar?area=dmi').catch(() => {});
  expect(await json('/radar?area=meteofrance')).toEqual({ areas: [] });
  await eventually(async () =>
    expect((await json('/radar?area=arso')).areas).toHaveLength(1)
  );

  expect(await looksAt(`${SLOVENIA}?at=arso:2027-01-06T10:15:00Z`)).toContain(
    '1 mm/h'
  );
  expect(asked).not.toContain('meteofranceRadar');
  expect(lines.filter((line) => line.includes("'s radar"))).toEqual([
    "Météo-France's radar is not available: METEOFRANCE_API_KEY is not set",
  ]);
});

test.each([
  ['down', 'no connection'],
  ['truncated', 'truncated'],
  ['html', 'HTML page'],
  ['oversized', 'larger than 32 MB'],
] as const)(
  "each service's list, when %s, costs one line and no wind",
  async (fault, problem) => {
    const { json, ask, feeds, lines } = await startRadar();
    for (const id of RADAR_IDS) feeds.setFault(`${id}Radar`, fault);
    expect(await json('/radar')).toEqual({ areas: [] });
    await eventually(() =>
      expect(lines.filter((line) => line.includes("'s radar"))).toEqual(
        RADAR_IDS.map(() => expect.stringContaining(problem))
      )
    );
    expect((await ask(DENMARK)).status).toBe(503);
    expect((await ask('/stations')).status).toBe(200);
  }
);

test.each([
  ['down', 'no connection'],
  ['truncated', 'cannot be read'],
  ['html', 'cannot be read'],
  ['oversized', 'larger than 32 MB'],
] as const)(
  'a listed file that is %s is never shown',
  async (fault, problem) => {
    const { json, feeds, lines } = await startRadar(
      {},
      (service, { pathname }) => {
        feeds.setFault(service, pathname.endsWith('.png') ? fault : null);
      }
    );
    expect(await json('/radar?area=arso')).toEqual({ areas: [] });
    await eventually(() => expect(lines.at(-1)).toContain(problem));
  }
);

test('tells the operator once what to do about a key without the radar subscription', async () => {
  const service = await listenOnLoopback((_, response) => {
    response.writeHead(403).end('{"code":"900908"}');
  });
  onTestFinished(service.close);
  const { json, lines } = await startRadar({ METEOFRANCE_URL: service.origin });
  for (const time of [NOW, NOW + MINUTE]) {
    vi.setSystemTime(time);
    expect(await json('/radar?area=meteofrance')).toEqual({ areas: [] });
  }
  expect(lines.filter((line) => line.includes('radar'))).toEqual([
    expect.stringMatching(
      /403.*portail-api.*DPRadar.*new API Key.*METEOFRANCE_API_KEY/
    ),
  ]);
});

test('follows no redirect', async () => {
  const asked: unknown[] = [];
  const service = await listenOnLoopback((request, response) => {
    asked.push(request.url);
    response.writeHead(302, { location: '/elsewhere' }).end();
  });
  onTestFinished(service.close);
  const { json } = await startServer({ ARSO_URL: service.origin });
  expect(await json('/radar?area=arso')).toEqual({ areas: [] });
  expect(asked).toHaveLength(1);
});

test('a wrong address is refused by name, and fetches nothing', async () => {
  const { ask, asked } = await startRadar();
  const faults = {
    '/radar/23/0/0.png': 'z',
    '/radar/3/8/0.png': 'x',
    '/radar/3/0/8.png': 'y',
    '/radar/3/-1/0.png': 'x',
    '/radar/3.5/0/0.png': 'z',
    '/radar/3/0/1e0.png': 'y',
    '/radar/3/0/0.png?at=noon': 'at',
    '/radar/3/0/0.png?at=dhmz:2027-01-06T10:10:00Z': 'at',
    '/radar/3/0/0.png?at=dmi:2027-01-06T10:10:00Z,dmi:2027-01-06T10:10:00Z':
      'at',
    '/radar?area=dhmz': 'area',
  };
  for (const [path, field] of Object.entries(faults)) {
    const answer = await ask(path);
    expect([answer.status, (await answer.json()).message], path).toEqual([
      400,
      expect.stringContaining(`Check ${field}:`),
    ]);
  }
  expect(asked).toEqual([]);
});
