/** A second tap this soon, in milliseconds, is a slip of the thumb and not a new wish. */
export const DOUBLE_TAP_MS = 400;
