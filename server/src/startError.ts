/** A fault in the operator's set-up. The command prints its one line, without a stack. */
export class StartError extends Error {
  override name = 'StartError';
}
