import { LRUCache } from 'lru-cache';

import { PackedAnswer } from './packedAnswer';

const MOST_CACHED_BYTES = 16 * 1024 * 1024;
const BYTES_PER_ENTRY = 1024;

interface Entry {
  source?: WeakRef<object>;
  answer?: PackedAnswer;
}

/** Keeps the answers that are asked for more than once, so that one-off requests cannot crowd them out. */
export class AnswerCache {
  private readonly entries = new LRUCache<string, Entry>({
    maxSize: MOST_CACHED_BYTES,
    sizeCalculation: ({ answer }) =>
      BYTES_PER_ENTRY + (answer?.json.length ?? 0),
  });

  /** `source` is what the answer is made from: another object there means a new answer. */
  get(key: string, source: object, write: () => Buffer): PackedAnswer {
    const entry = this.entries.get(key);
    if (entry?.answer && entry.source?.deref() === source) return entry.answer;
    const answer = new PackedAnswer(write(), entry ? 'tight' : 'quick');
    this.entries.set(key, entry ? { source: new WeakRef(source), answer } : {});
    return answer;
  }
}
