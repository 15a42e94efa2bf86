/** The `arts-events` command in real processes, each ended with the test that started it. */
import { spawn } from 'node:child_process';
import { dirname } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { COMMAND_FILE } from '../paths';

export const COMMAND = [process.execPath, COMMAND_FILE];
/** For `expect.poll` and `vi.waitUntil`: long, since it is only reached when something is wrong. */
export const PATIENTLY = { timeout: 120_000, interval: 50 };

/** The developer's own settings must not point a test at real data. */
const cleanEnv = () =>
  Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(ARTS_|DATABASE_URL$|PORT$)/.test(name)),
  );

/** The settings that name a database's location. */
export const envFor = ({ url, file }) =>
  url ? { DATABASE_URL: url } : { ARTS_DATA_DIR: dirname(file) };

/** `ended` and `stop` answer `{ code, stdout, stderr }`. */
export function startCommand(args, env = {}, { command = COMMAND, cwd } = {}) {
  const [program, ...rest] = [...command, ...args];
  const child = spawn(program, rest, { cwd, env: { ...cleanEnv(), ...env } });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const ended = new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code, signal) => resolve({ code: code ?? signal, ...output }));
  });
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  function stop(signal) {
    child.kill(signal);
    return ended;
  }

  /** Waits for it to print something, and fails with its complaint if it ends first. */
  async function printed(pattern) {
    await vi.waitUntil(() => pattern.test(output.stdout) || !isRunning(), PATIENTLY);
    expect(output.stdout, output.stderr).toMatch(pattern);
    return pattern.exec(output.stdout);
  }

  onTestFinished(() => stop('SIGKILL'));
  return { ended, stop, printed };
}

export const runCommand = (...how) => startCommand(...how).ended;

/** Starts a command that serves, on a free port. Its `request` is like the test server's. */
export async function startServing(args, env, options) {
  const running = startCommand([...args, '--port', '0'], { ARTS_RATE_LIMIT: '0', ...env }, options);
  const [origin] = await running.printed(/http:\/\/127\.0\.0\.1:\d+(?=\/)/);

  async function request(method, path, { token, body } = {}) {
    const response = await fetch(origin + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
    });
    const headers = Object.fromEntries(response.headers);
    const isJson = headers['content-type']?.includes('json');
    return { status: response.status, headers, body: await response[isJson ? 'json' : 'text']() };
  }

  return { ...running, request };
}
