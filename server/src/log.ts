export type Log = (line: string) => void;

/** Control characters are blanked, so that text from a feed or a rider cannot forge a line. */
export const consoleLog: Log = (line) =>
  console.log(line.replace(/[\p{Cc}\u2028\u2029]+/gu, ' '));

/** A refused connection to a host with several addresses has a code but no message. */
export const causeOf = (error: unknown): string =>
  error instanceof Error
    ? error.message || ((error as NodeJS.ErrnoException).code ?? error.name)
    : String(error);
