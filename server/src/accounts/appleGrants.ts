import { causeOf, type Log } from '../log';
import type { Db } from '../storage/tables';
import { type AppleGrant, saveAppleGrant } from '../storage/userStore';
import type { AppleApi, AppleCode } from './appleApi';

/** Obtains and revokes Apple's grants behind the answers, so that no rider waits for Apple. */
export class AppleGrants {
  private readonly underWay = new Set<Promise<void>>();

  constructor(
    private readonly apple: AppleApi,
    private readonly db: Db,
    private readonly log: Log
  ) {}

  obtain(userId: string, code: AppleCode): void {
    this.attempt('keep the means to revoke an Apple sign-in', async () => {
      const grant = await this.apple.exchange(code);
      // The account may have been deleted in the meantime.
      if (!(await saveAppleGrant(this.db, userId, grant)))
        await this.apple.revoke(grant);
    });
  }

  revoke(grant: AppleGrant): void {
    this.attempt("revoke a deleted account's Apple sign-in", () =>
      this.apple.revoke(grant)
    );
  }

  async finish(): Promise<void> {
    await Promise.all(this.underWay);
  }

  private attempt(purpose: string, work: () => Promise<void>): void {
    const attempt = work()
      .catch((error) => this.log(`Could not ${purpose}: ${causeOf(error)}`))
      .finally(() => this.underWay.delete(attempt));
    this.underWay.add(attempt);
  }
}
