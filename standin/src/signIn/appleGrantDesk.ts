import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { jwtVerify } from 'jose';

const TEAM_ID = 'STANDIN001';
const KEY_ID = 'STANDIN002';
const LONGEST_SECRET_SECONDS = 15_777_000;

/** A status, and the JSON to send with it. */
export type DeskAnswer = [status: number, body?: object];

interface Grant {
  clientId: string;
  redirectUri?: string;
  refreshToken?: string;
  revoked: boolean;
}

/** Apple's /auth/token and /auth/revoke, from their documented fields and errors. */
export class AppleGrantDesk {
  private readonly operatorKey = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  private readonly grants = new Map<string, Grant>();

  /** The operator's key, as the server's settings. */
  readonly env: NodeJS.ProcessEnv = {
    APPLE_TEAM_ID: TEAM_ID,
    APPLE_KEY_ID: KEY_ID,
    APPLE_PRIVATE_KEY: String(
      this.operatorKey.privateKey.export({ type: 'pkcs8', format: 'pem' })
    ),
  };

  /** The authorisation code of a new sign-in. It works once. */
  issueCode(clientId: string, redirectUri?: string): string {
    const code = randomUUID();
    this.grants.set(code, { clientId, redirectUri, revoked: false });
    return code;
  }

  stateOf(code: string): 'unused' | 'exchanged' | 'revoked' {
    const grant = this.grants.get(code);
    if (!grant?.refreshToken) return 'unused';
    return grant.revoked ? 'revoked' : 'exchanged';
  }

  async exchange(form: URLSearchParams): Promise<DeskAnswer> {
    if (!(await this.isOperator(form)))
      return [400, { error: 'invalid_client' }];
    if (form.get('grant_type') !== 'authorization_code')
      return [400, { error: 'unsupported_grant_type' }];
    const grant = this.grants.get(form.get('code') ?? '');
    if (
      grant?.clientId !== form.get('client_id') ||
      grant.refreshToken ||
      (grant.redirectUri ?? null) !== form.get('redirect_uri')
    )
      return [400, { error: 'invalid_grant' }];
    grant.refreshToken = `refresh.${randomUUID()}`;
    return [
      200,
      {
        access_token: `access.${randomUUID()}`,
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: grant.refreshToken,
      },
    ];
  }

  /** Like Apple, it says 200 also for a token that it does not know. */
  async revoke(form: URLSearchParams): Promise<DeskAnswer> {
    if (!(await this.isOperator(form)))
      return [400, { error: 'invalid_client' }];
    for (const grant of this.grants.values()) {
      grant.revoked ||=
        grant.refreshToken === form.get('token') &&
        grant.clientId === form.get('client_id') &&
        form.get('token_type_hint') === 'refresh_token';
    }
    return [200];
  }

  private isOperator(form: URLSearchParams): Promise<boolean> {
    return jwtVerify(
      form.get('client_secret') ?? '',
      this.operatorKey.publicKey,
      {
        algorithms: ['ES256'],
        issuer: TEAM_ID,
        subject: form.get('client_id') ?? '',
        audience: 'https://appleid.apple.com',
      }
    ).then(
      ({ protectedHeader, payload: { iat = NaN, exp = NaN } }) =>
        protectedHeader.kid === KEY_ID && exp - iat <= LONGEST_SECRET_SECONDS,
      () => false
    );
  }
}
