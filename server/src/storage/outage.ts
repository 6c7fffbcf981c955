const OUTAGE_CODES = [
  /^SQLITE_(FULL|BUSY|LOCKED|IOERR|CANTOPEN|READONLY|CORRUPT|NOMEM)/,
  // PostgreSQL: connection, resources, shutdown, system and read-only errors.
  /^((08|53|57|58)\w{3}|25006)$/,
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/,
];

const OUTAGE_MESSAGES = [
  // The pg driver gives these no code.
  /^Connection terminated|^timeout exceeded when|is not queryable$/,
  // A full SQLite ends the transaction itself, and the failed rollback hides the cause.
  /^cannot rollback - no transaction is active/,
];

/** Whether the database is away or full, as opposed to a query being wrong. */
export const isDatabaseOutage = ({
  code,
  message,
}: Error & { code?: string }): boolean =>
  OUTAGE_CODES.some((pattern) => pattern.test(code ?? '')) ||
  OUTAGE_MESSAGES.some((pattern) => pattern.test(message));
