import { MINUTE, type Reading, timeOf } from '@livewind/core';
import { render } from '@testing-library/react-native';
import fc from 'fast-check';
import { Area, Line } from 'victory-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { BAND_PAINTS, GREY_PAINT } from '@assets/theme';
import { type Plot, xOf, yOf } from '@components/chart/plot';
import { WindSeries } from '@components/chart/WindSeries';

import { measured, NOW, plotWith, SEEDED } from './plotted';

type Point = { x: number; y: number };
/** One command of a path: its control points, then its end. */
type Stroke = Point[];

const skiaNodes = (parent: ReactTestInstance, type: string) =>
  parent.findAll((node) => node.type === type);

/** The unbroken pieces of the path that Skia would draw. */
const piecesOf = (shape: ReactTestInstance): Stroke[][] => {
  const svg: string = skiaNodes(shape, 'skPath')[0].props.path.toSVGString();
  return (svg.match(/M[^M]+/g) ?? []).map((piece) =>
    piece
      .split(/[MLCZ]/)
      .filter(Boolean)
      .map((command) =>
        [...command.matchAll(/([\d.]+)[ ,]([\d.]+)/g)].map(([, x, y]) => ({
          x: Number(x),
          y: Number(y),
        }))
      )
  );
};

const endOf = (stroke: Stroke) => stroke[stroke.length - 1];

const draw = (readings: Reading[], plot = plotWith(), live = true) => {
  const { UNSAFE_root: root, unmount } = render(
    <WindSeries plot={plot} readings={readings} live={live} />
  );
  const [gust, speed] = root.findAllByType(Line).map(piecesOf);
  const { path } = skiaNodes(root.findByType(Area), 'skPath')[0].props;
  const { clip } = root.find(
    ({ type, props }) => type === 'skGroup' && props.invertClip
  ).props;
  const band = piecesOf(root.findByType(Area));
  const inBand = (minutesOld: number, knots: number) => {
    const at = [xOf(plot, NOW - minutesOld * MINUTE), yOf(plot, knots)];
    return path.contains(...at) && !clip.contains(...at);
  };
  const dots = skiaNodes(root, 'skCircle').map(({ props }) => props);
  unmount();
  return { gust, speed, band, inBand, dots };
};

const pointsOf = (
  readings: Reading[],
  field: 'speedKt' | 'gustKt',
  plot: Plot = plotWith()
) =>
  readings.map((reading) => ({
    x: expect.closeTo(xOf(plot, timeOf(reading)), 1),
    y: expect.closeTo(yOf(plot, reading[field] ?? NaN), 1),
  }));

const joints = (pieces: Stroke[][]) => pieces.map((piece) => piece.map(endOf));

const GUSTY = [
  measured(60, 8, 12),
  measured(50, 9, 15),
  measured(40, 28, 38),
  measured(30, 10, 13),
  measured(10, 0, 4),
  measured(0, 16, 22),
];

it.each([
  ['in knots', plotWith()],
  ['in m/s', plotWith({ unit: 'm/s', axis: { top: 25, step: 5 } })],
  ['when the plot ends ahead of now', plotWith({ end: NOW + 8 * MINUTE })],
])('passes through every reading %s', (_how, plot) => {
  const { speed, gust } = draw(GUSTY, plot);
  expect(joints(speed)).toEqual([pointsOf(GUSTY, 'speedKt', plot)]);
  expect(joints(gust)).toEqual([pointsOf(GUSTY, 'gustKt', plot)]);
});

// A Bézier curve never leaves the hull of its control points.
it('never overshoots a peak or a lull', () => {
  const steps = fc.array(fc.tuple(fc.nat(9), fc.nat(28), fc.nat(10)), {
    minLength: 3,
    maxLength: 12,
  });
  fc.assert(
    fc.property(steps, (winds) => {
      const { speed, gust } = draw(
        winds.map(([late, knots, extra], index) =>
          measured(120 - index * 10 - late, knots, knots + extra)
        )
      );
      for (const [line] of [speed, gust]) {
        expect(line).toHaveLength(winds.length);
        line.slice(1).forEach((stroke, before) => {
          const ends = [endOf(line[before]).y, endOf(stroke).y];
          const heights = stroke.map(({ y }) => y);
          expect(Math.min(...heights)).toBeGreaterThan(
            Math.min(...ends) - 0.01
          );
          expect(Math.max(...heights)).toBeLessThan(Math.max(...ends) + 0.01);
        });
      }
    }),
    { ...SEEDED, numRuns: 20 }
  );
});

describe('a gap', () => {
  const around = (gap: number) => [
    measured(20 + gap, 10, 15),
    measured(10 + gap, 12, 16),
    measured(10, 14, 20),
    measured(0, 13, 18),
  ];

  it('of exactly 20 minutes is joined', () => {
    const { speed, gust, band } = draw(around(20));
    expect([speed.length, gust.length, band.length]).toEqual([1, 1, 1]);
  });

  it('of a second more breaks both lines and the band', () => {
    const readings = around(20 + 1 / 60);
    const sides = [readings.slice(0, 2), readings.slice(2)];
    const { speed, gust, band } = draw(readings);
    expect(joints(speed)).toEqual(
      sides.map((side) => pointsOf(side, 'speedKt'))
    );
    expect(joints(gust)).toEqual(sides.map((side) => pointsOf(side, 'gustKt')));
    expect(band).toHaveLength(2);
  });
});

it('breaks only the gust line and the band at a missing gust', () => {
  const readings = GUSTY.map((reading, index) =>
    index === 2 ? { ...reading, gustKt: null } : reading
  );
  const { speed, gust, band } = draw(readings);
  expect(joints(speed)).toEqual([pointsOf(readings, 'speedKt')]);
  expect(joints(gust)).toEqual(
    [readings.slice(0, 2), readings.slice(3)].map((side) =>
      pointsOf(side, 'gustKt')
    )
  );
  expect(band).toHaveLength(2);
});

it('draws no gust line or band for a station without gusts', () => {
  const { speed, gust, band } = draw([measured(10), measured(0)]);
  expect([speed.length, gust.length, band.length]).toEqual([1, 0, 0]);
});

it('fills the band between the lines and nowhere else, on both sides of a break', () => {
  const { inBand } = draw(
    [110, 100, 60, 50, 40, 30, 20].map((age) =>
      measured(age, 10, age === 40 ? null : 20)
    )
  );
  const filledAt = (age: number) =>
    [1, 9.5, 10.5, 19.5, 20.5, 39].filter((knots) => inBand(age, knots));
  expect([105, 55, 25].map(filledAt)).toEqual(Array(3).fill([10.5, 19.5]));
  expect([115, 80, 45, 35, 10].flatMap(filledAt)).toEqual([]);
});

describe('the dots', () => {
  const HOURLY = [measured(120, 5), measured(60, 16), measured(0, 31)];
  const fills = [...Object.values(BAND_PAINTS), GREY_PAINT].map(
    ({ fill }) => fill
  );
  const filledDots = (live: boolean) =>
    draw(HOURLY, plotWith(), live).dots.filter(({ color }) =>
      fills.includes(color)
    );

  it('mark each reading of an hourly station, in its band colour', () => {
    const dots = filledDots(true);
    expect(dots.map(({ c }) => c)).toEqual(pointsOf(HOURLY, 'speedKt'));
    expect(dots.map(({ color }) => color)).toEqual([
      BAND_PAINTS[0].fill,
      BAND_PAINTS[2].fill,
      BAND_PAINTS[4].fill,
    ]);
  });

  it('are grey when the wind is not live', () => {
    expect(filledDots(false).map(({ color }) => color)).toEqual(
      HOURLY.map(() => GREY_PAINT.fill)
    );
  });

  it('show a lone reading and its gust', () => {
    const lone = [measured(5, 12, 18)];
    expect(draw(lone).dots.map(({ c }) => c)).toEqual(
      expect.arrayContaining([
        ...pointsOf(lone, 'speedKt'),
        ...pointsOf(lone, 'gustKt'),
      ])
    );
  });
});
