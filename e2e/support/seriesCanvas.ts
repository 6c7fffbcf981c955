import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

const CANVAS = '[data-testid="series"] canvas';
const ONLY_THE_CANVAS = `
  body * { visibility: hidden !important }
  html, body { background: white !important }
  ${CANVAS} { visibility: visible !important }`;

/** The rows, from the top, in which the chart's canvas has a line or a dot, in a stretch given as shares of its width. */
export const inkedRows = async (page: Page, from: number, to: number) => {
  const { width, height, data } = PNG.sync.read(
    await page.locator(CANVAS).screenshot({ style: ONLY_THE_CANVAS })
  );
  const isInked = (y: number) => {
    const [first, last] = [from, to].map((share) =>
      Math.round((y + share) * width)
    );
    return data.subarray(first * 4, last * 4).some((channel) => channel < 160);
  };
  return Array.from({ length: height }, (_, y) => y).filter(isInked);
};
