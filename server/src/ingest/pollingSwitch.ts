/** Turns the polling of the feeds on and off, as this server's role changes. */
export class PollingSwitch {
  private running: AbortController | undefined;
  private ended: Promise<unknown> = Promise.resolve();

  constructor(private readonly poll: (signal: AbortSignal) => Promise<void>) {}

  /** Whether that changed anything. */
  set(on: boolean): boolean {
    if (on === (this.running !== undefined)) return false;
    this.running?.abort();
    this.running = on ? new AbortController() : undefined;
    if (this.running)
      this.ended = Promise.all([this.ended, this.poll(this.running.signal)]);
    return true;
  }

  async close(): Promise<void> {
    this.set(false);
    await this.ended;
  }
}
