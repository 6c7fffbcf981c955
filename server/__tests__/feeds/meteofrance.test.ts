import { describe, expect, it } from 'vitest';

import {
  parseMeteofranceList,
  parseMeteofrancePackage,
} from '../../src/feeds/meteofrance';
import { FIXTURE_WIND } from './expectedWind';
import { meteofranceList, meteofranceRow, NOON } from './fixtures';

const list = parseMeteofranceList(meteofranceList);
const parse = (...rows) => parseMeteofrancePackage(JSON.stringify(rows), list);

describe('a package', () => {
  it('gives knots, a tidy name and an id with its leading zero', () => {
    const id = 'meteofrance-06900001';
    expect(parse(meteofranceRow())).toEqual({
      stations: [
        {
          id,
          name: 'Cap du Vent',
          lat: 43.5,
          lon: 7.1,
          elevation: 81,
          cadenceMin: 6,
          country: 'FR',
        },
      ],
      measurements: [
        { stationId: id, observedAt: NOON, ...FIXTURE_WIND, directionDeg: 320 },
      ],
      rowCount: 1,
    });
  });

  it.each([
    ['north as 360', { dd: 360 }, { directionDeg: 360 }],
    ['0 as calm', { dd: 0, ff: 0 }, { directionDeg: null, speedKt: 0 }],
    ['no direction', { dd: null }, { directionDeg: null }],
    ['no gust', { raf10: null }, { gustKt: null }],
    ["v1's name for the gust", { raf10: undefined, fxi10: 15 }, FIXTURE_WIND],
  ])('reads %s', (_, changes, wind) => {
    expect(parse(meteofranceRow(changes)).measurements).toMatchObject([wind]);
  });

  it.each([
    ['without wind', { ff: null }],
    ['overseas', { geo_id_insee: '97400001', lat: -20.9, lon: 55.5 }],
    ['with an id that lost its zero', { geo_id_insee: 6900002 }],
    ['without a position', { lat: null }],
    ['with a time of no zone', { validity_time: '2026-07-14T12:00:00' }],
  ])('leaves out a row %s, and only that row', (_, changes) => {
    const bad = meteofranceRow({ geo_id_insee: '11900001', ...changes });
    expect(parse(bad, null, meteofranceRow()).measurements).toMatchObject([
      { stationId: 'meteofrance-06900001' },
    ]);
  });

  it('accepts a station that the list lacks', () => {
    expect(
      parse(meteofranceRow({ geo_id_insee: '29900001' })).stations
    ).toMatchObject([{ name: 'Météo-France 29900001', elevation: null }]);
  });

  it('takes no rows for a slot that is not out, and unreadable rows for a fault', () => {
    expect(parse()).toEqual({ stations: [], measurements: [], rowCount: 0 });
    expect(() => parse({ station: 1 })).toThrow('no row');
  });
});

describe('the station list', () => {
  it('has no height of 0 for an empty cell', () => {
    expect(
      parse(meteofranceRow({ geo_id_insee: '11900001' })).stations
    ).toMatchObject([{ name: 'Étang Bleu', elevation: null }]);
  });

  it('loses only a row that is cut short', () => {
    expect(parseMeteofranceList(`${meteofranceList}29900001;;PTE`).size).toBe(
      2
    );
  });

  it('refuses a firewall page', () => {
    expect(() => parseMeteofranceList('<html>Request Rejected</html>')).toThrow(
      'HTML'
    );
  });
});
