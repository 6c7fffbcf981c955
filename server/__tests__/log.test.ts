import { expect, it, vi } from 'vitest';

import { consoleLog } from '../src/log';

it('keeps foreign text on one line, without terminal codes', () => {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  consoleLog('Cap Béar\r\nDMI: ok\u001b[2J');
  expect(print.mock.calls).toEqual([['Cap Béar DMI: ok [2J']]);
  print.mockRestore();
});
