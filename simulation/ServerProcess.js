import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {Database} from './Database';

const BINARY_DIRECTORY = resolve('build/server');

const runFile = promisify(execFile);
const runningChildren = new Set();
process.on('exit', () =>
  runningChildren.forEach(child => child.kill('SIGKILL')),
);

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await promisify(listener.close.bind(listener))();
  return port;
}

/** Compiles the `dev` and `server` commands. */
export async function buildServer() {
  const output = `${BINARY_DIRECTORY}/`;
  const packages = ['./dev', './cmd/server'];
  await runFile('go', ['-C', 'server', 'build', '-o', output, ...packages]);
}

/** Runs the `dev` or `server` command on database until it exits, and returns its output. */
export async function runServerCommand(database, [name, ...args], variables) {
  const {stdout} = await runFile(`${BINARY_DIRECTORY}/${name}`, args, {
    env: {...process.env, DATABASE_URL: database.url, ...variables},
  });
  return stdout;
}

/** The real server on loopback. Call buildServer first. */
export class ServerProcess {
  #backup;
  #port;
  #child = null;
  #logLines = [];

  static async create(database) {
    return new ServerProcess(database, await findFreePort());
  }

  constructor(database, port) {
    this.database = database;
    this.url = `http://127.0.0.1:${port}`;
    this.#backup = new Database(`${database.name}_backup`);
    this.#port = port;
  }

  get pid() {
    return this.#child.pid;
  }

  async start() {
    this.#child = spawn(`${BINARY_DIRECTORY}/dev`, ['-seed=false'], {
      env: {
        ...process.env,
        DATABASE_URL: this.database.url,
        PORT: String(this.#port),
      },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    runningChildren.add(this.#child);
    createInterface(this.#child.stderr).on('line', line =>
      this.#logLines.push(line),
    );
    for await (const line of createInterface(this.#child.stdout)) {
      if (line.includes(this.url)) {
        this.#child.stdout.resume();
        return;
      }
    }
    throw new Error(
      `the server exited before it listened: ${this.#logLines.at(-1)}`,
    );
  }

  /** Kills the process without a graceful shutdown, in the middle of whatever it does. */
  async kill() {
    const child = this.#child;
    this.#child = null;
    runningChildren.delete(child);
    if (child?.kill('SIGKILL')) {
      await once(child, 'exit');
    }
  }

  async createBackup() {
    await this.kill();
    await this.#backup.copyFrom(this.database);
    await this.start();
  }

  async restoreBackup() {
    await this.kill();
    await this.database.copyFrom(this.#backup);
    await runServerCommand(this.database, ['server', 'change-sync-epoch'], {
      // The command requires a key and decrypts nothing.
      ENCRYPTION_KEYS: `1:${randomBytes(32).toString('base64')}`,
      ENCRYPTION_KEY_ID: '1',
    });
    await this.start();
  }

  async dropDatabases() {
    await this.database.drop();
    await this.#backup.drop();
  }

  /** Lists the requests that the server itself answered with 500. An outage must give 503. */
  listInternalErrors() {
    return this.#logLines.filter(line => line.includes('status=500'));
  }
}
