import type { z } from 'zod';

import { UpstreamError } from './failure';

/** For a 200 whose body is not what was asked for; says which of the usual things came. */
export const unreadableAnswer = (text: string): UpstreamError => {
  if (text.trim() === '') return new UpstreamError('the answer is empty');
  if (/^\s*<(!doctype html|html)/i.test(text.slice(0, 200)))
    return new UpstreamError('the answer is an HTML page');
  return new UpstreamError('the answer is truncated or malformed');
};

export const readJson = <T>(text: string, schema: z.ZodType<T>): T => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw unreadableAnswer(text);
  }
};
