import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from '../../../package.json';
import { packageRoot } from '../../src/packageRoot';
import type { Orders } from './drivenServer';
import { LOOPBACK_SETTINGS } from './loopbackSettings';

/** Bundled as the real command is, since a TypeScript loader would slow the start and add to the memory. */
export const bundleDrivenServer = (): { file: string; remove: () => void } => {
  mkdirSync(join(packageRoot, 'dist'), { recursive: true });
  const folder = mkdtempSync(join(packageRoot, 'dist', 'driven-'));
  const file = join(folder, 'server.js');
  buildSync({
    entryPoints: [
      join(packageRoot, 'server/__tests__/support/drivenServer.ts'),
    ],
    outfile: file,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
  });
  return { file, remove: () => rmSync(folder, { recursive: true }) };
};

/** A server in a process of its own, to be killed or measured. */
export class ServerProcess {
  private readonly child: ChildProcess;
  private readonly ended: Promise<unknown>;
  private orders = 0;
  url = '';

  constructor(file: string) {
    this.child = fork(file, { execArgv: ['--expose-gc'] });
    this.ended = once(this.child, 'exit');
  }

  async start(env: NodeJS.ProcessEnv): Promise<this> {
    this.url = await this.order('start', { ...LOOPBACK_SETTINGS, ...env });
    return this;
  }

  /** Rejects if the process ends before it has answered. */
  order<Name extends keyof Orders>(
    name: Name,
    given: Parameters<Orders[Name]>[0]
  ): Promise<Awaited<ReturnType<Orders[Name]>>> {
    const id = (this.orders += 1);
    return new Promise((resolve, reject) => {
      const fail = () => reject(new Error('The server process has ended.'));
      const hear = ([answered, result]: [number, never]) => {
        if (answered !== id) return;
        this.child.off('message', hear).off('exit', fail);
        resolve(result);
      };
      this.child.on('message', hear).once('exit', fail);
      this.child.send([id, name, given], (error) => error && fail());
    });
  }

  async kill(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.ended;
  }
}
