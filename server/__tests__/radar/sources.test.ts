import { RADAR_IDS, type RadarId } from '@livewind/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { FeedAccess } from '../../src/feeds/contract';
import { RADAR_SOURCES } from '../../src/radar/sources/registry';
import type { UpstreamRequest } from '../../src/upstream/client';
import { UpstreamError } from '../../src/upstream/failure';
import { TAKEN_AT } from './pictures';

const [TIME, LATER] = ['2027-01-06T10:00:00Z', '2027-01-06T10:05:00Z'];
const ELSEWHERE = 'http://127.0.0.1:1';
const scan = (id: string, datetime: string, scanType: string) => ({
  id,
  properties: { datetime, scanType },
  asset: { data: { href: `${ELSEWHERE}/${id}` } },
});
const frame = (mode: string, path: string, valid: string) => ({
  mode,
  path,
  valid,
  bbox: '44.67,12.1,47.42,17.44',
});

/** Each has one picture that counts, among later ones that must not. */
const LISTS = {
  dmi: {
    features: [
      scan('dk.com.202701061005.500_max.h5', LATER, 'doppler'),
      scan('../other.h5', LATER, 'fullRange'),
      scan('dk.com.202701061000.500_max.h5', TIME, 'fullRange'),
    ],
  },
  meteofrance: {
    links: [
      { href: ELSEWHERE },
      { href: `${ELSEWHERE}/produit?maille=1000`, validity_time: LATER },
      { href: `${ELSEWHERE}/produit?maille=500`, validity_time: TIME },
    ],
  },
  arso: [
    frame('FC', '/inca/forecast.png', LATER),
    frame('ANL', `${ELSEWHERE}/a.png`, LATER),
    frame('ANL', '//127.0.0.1/a.png', LATER),
    frame('ANL', '/inca/inca_si0zm_20270106-1000+0000.png', TIME),
  ],
};

const read = async (id: RadarId, answer: () => string) => {
  const paths: string[] = [];
  const upstream = {
    text: async () => answer(),
    bytes: async ({ path }: UpstreamRequest) => {
      paths.push(path);
      return Buffer.alloc(0);
    },
  };
  const listed = await RADAR_SOURCES[id](upstream, {
    meteofranceApiKey: 'key',
  } as FeedAccess);
  const files = await Promise.all(listed.map(({ download }) => download()));
  return { times: listed.map(({ listedAt }) => listedAt), paths, files };
};

test.each([
  [
    'dmi',
    '/v1/radardata/download/dk.com.202701061000.500_max.h5',
    { cornerAt: 'centre' },
  ],
  [
    'meteofrance',
    '/public/DPRadar/v1/mosaiques/METROPOLE/observations/LAME_D_EAU/produit',
    { cornerAt: 'edge' },
  ],
  [
    'arso',
    '/inca/inca_si0zm_20270106-1000+0000.png',
    { box: [12.1, 44.67, 17.44, 47.42] },
  ],
] as const)(
  "%s's list gives the right picture, from the service's own origin",
  async (id, path, file) => {
    expect(await read(id, () => JSON.stringify(LISTS[id]))).toMatchObject({
      times: [TAKEN_AT],
      paths: [path],
      files: [file],
    });
  }
);

test.each(RADAR_IDS)(
  "a mutated list of %s's gives plain paths and times, or a plain failure",
  async (id) => {
    const list = JSON.stringify(LISTS[id]);
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(list.length)),
        fc.nat(6),
        fc.string({ maxLength: 4 }),
        (at, cut, added) =>
          read(id, () => list.slice(0, at) + added + list.slice(at + cut)).then(
            ({ times, paths }) => {
              expect(times.filter(Number.isNaN)).toEqual([]);
              for (const path of paths)
                expect(path).toMatch(/^(\/[\w+-][\w.+-]*)+$/);
            },
            (error) => void expect(error).toBeInstanceOf(UpstreamError)
          )
      )
    );
  }
);
