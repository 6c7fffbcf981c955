import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { runDemo } from '../src/demo';
import { DEMO_SPOTS } from '../src/madeUp/spots';

let folder, demo;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'wind-demo-'));
});

afterEach(async () => {
  await demo?.close();
  rmSync(folder, { recursive: true });
});

it('puts every spot on the map, marked as made up, and leaves the real data alone', async () => {
  demo = await runDemo(
    {
      PORT: '0',
      DATA_DIR: join(folder, 'real'),
      DEMO_DATA_DIR: join(folder, 'demo'),
      DATABASE_URL: `postgres:///wind?host=${folder}`,
    },
    { log: () => undefined }
  );
  await vi.waitFor(async () => {
    const answer = await (await fetch(`${demo.url}/stations`)).json();
    expect(answer.demo).toBe(true);
    expect(
      Object.fromEntries(answer.stations.map(({ id, name }) => [id, name]))
    ).toEqual(Object.fromEntries(DEMO_SPOTS.map(({ id, name }) => [id, name])));
  }, 20_000);
  expect(readdirSync(folder)).toEqual(['demo']);
});

it("refuses the real server's folder", async () => {
  await expect(
    runDemo({ PORT: '0', DATA_DIR: folder, DEMO_DATA_DIR: `${folder}/.` })
  ).rejects.toThrow('DEMO_DATA_DIR');
});
