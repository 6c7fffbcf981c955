import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const isRunning = (pid) => {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
};

/** The process id in the lock file; 0 when the file is gone or not yet written. */
const holderOf = (file) => {
  try {
    return Number(readFileSync(file, 'utf8'));
  } catch {
    return 0;
  }
};

const tryLock = (file) => {
  try {
    writeFileSync(file, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
};

/** Runs `work` while no other process does. The lock of a process that died is taken over. */
export const withLock = async (file, work) => {
  mkdirSync(dirname(file), { recursive: true });
  for (let tries = 0; !tryLock(file); tries += 1) {
    if (tries === 10) console.error(`Waiting for another build (${file}).`);
    const holder = holderOf(file);
    await sleep(100 + Math.random() * 100);
    const isAbandoned = !holder || holder === process.pid || !isRunning(holder);
    if (isAbandoned && holderOf(file) === holder) rmSync(file, { force: true });
  }
  try {
    return await work();
  } finally {
    rmSync(file, { force: true });
  }
};
