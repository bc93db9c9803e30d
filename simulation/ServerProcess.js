import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {userInfo} from 'node:os';
import {resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import pg from 'pg';

const BINARY_DIRECTORY = resolve('build/simulation-bin');

const runFile = promisify(execFile);
pg.defaults.user = userInfo().username;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await promisify(listener.close.bind(listener))();
  return port;
}

/** The real server on loopback, with a database of its own beside that of baseUrl. */
export class ServerProcess {
  #baseUrl;
  #databaseName;
  #port;
  #child = null;
  #logLines = [];

  static async create(baseUrl) {
    const output = `${BINARY_DIRECTORY}/`;
    await runFile('go', [
      '-C',
      'server',
      'build',
      '-o',
      output,
      './dev',
      './cmd/server',
    ]);
    return new ServerProcess(baseUrl, await findFreePort());
  }

  constructor(baseUrl, port) {
    this.#baseUrl = baseUrl;
    this.#databaseName = `${new URL(baseUrl).pathname.slice(1)}_simulation`;
    this.#port = port;
    this.url = `http://127.0.0.1:${port}`;
    process.on('exit', () => this.#child?.kill('SIGKILL'));
  }

  async start() {
    this.#child = spawn(`${BINARY_DIRECTORY}/dev`, ['-seed=false'], {
      env: {...this.#getEnvironment(), PORT: String(this.#port)},
      stdio: ['ignore', 'pipe', 'pipe'],
    });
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
    if (child?.kill('SIGKILL')) {
      await once(child, 'exit');
    }
  }

  /** Ends every database connection of the server, as a restart of PostgreSQL does. */
  async dropConnections() {
    await this.#query(
      'postgres',
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [this.#databaseName],
    );
  }

  async createBackup() {
    await this.kill();
    await this.#copyDatabase(this.#databaseName, this.#getBackupName());
    await this.start();
  }

  async restoreBackup() {
    await this.kill();
    await this.#copyDatabase(this.#getBackupName(), this.#databaseName);
    await runFile(`${BINARY_DIRECTORY}/server`, ['change-sync-epoch'], {
      env: {
        ...this.#getEnvironment(),
        // The command requires a key and decrypts nothing.
        ENCRYPTION_KEYS: `1:${randomBytes(32).toString('base64')}`,
        ENCRYPTION_KEY_ID: '1',
      },
    });
    await this.start();
  }

  async dropDatabases() {
    await this.#dropDatabase(this.#databaseName);
    await this.#dropDatabase(this.#getBackupName());
  }

  /** Lists the requests that the server itself answered with 500. An outage must give 503. */
  listInternalErrors() {
    return this.#logLines.filter(line => line.includes('status=500'));
  }

  readRows(statement, values) {
    return this.#query(this.#databaseName, statement, values);
  }

  async #copyDatabase(sourceName, targetName) {
    await this.#dropDatabase(targetName);
    const [source, target] = [sourceName, targetName].map(pg.escapeIdentifier);
    await this.#query(
      'postgres',
      `CREATE DATABASE ${target} TEMPLATE ${source}`,
    );
  }

  #dropDatabase(name) {
    const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`;
    return this.#query('postgres', statement);
  }

  async #query(databaseName, statement, values) {
    const client = new pg.Client(this.#getDatabaseUrl(databaseName));
    await client.connect();
    try {
      return (await client.query(statement, values)).rows;
    } finally {
      await client.end();
    }
  }

  #getEnvironment() {
    return {
      ...process.env,
      DATABASE_URL: this.#getDatabaseUrl(this.#databaseName),
    };
  }

  #getDatabaseUrl(databaseName) {
    return new URL(
      `${databaseName}${new URL(this.#baseUrl).search}`,
      this.#baseUrl,
    ).href;
  }

  #getBackupName() {
    return `${this.#databaseName}_backup`;
  }
}
