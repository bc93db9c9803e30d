import {userInfo} from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://127.0.0.1:5432/kakra_dev?sslmode=disable';
const BASE_URL = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);

pg.defaults.user = userInfo().username;

/** A database on the PostgreSQL server of DATABASE_URL. It need not exist yet. */
export class Database {
  /** Names a database after that of DATABASE_URL, which is itself left alone. */
  static withSuffix(suffix) {
    return new Database(`${BASE_URL.pathname.slice(1)}_${suffix}`);
  }

  constructor(name) {
    this.name = name;
    this.url = new URL(`${name}${BASE_URL.search}`, BASE_URL).href;
  }

  async readRows(statement, values) {
    const client = new pg.Client(this.url);
    await client.connect();
    try {
      return (await client.query(statement, values)).rows;
    } finally {
      await client.end();
    }
  }

  /** Replaces this database with a copy of source, which must have no connections. */
  async copyFrom(source) {
    await this.drop();
    const [target, template] = [this.name, source.name].map(
      pg.escapeIdentifier,
    );
    await maintenanceDatabase.readRows(
      `CREATE DATABASE ${target} TEMPLATE ${template} STRATEGY FILE_COPY`,
    );
  }

  async drop() {
    await maintenanceDatabase.readRows(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(this.name)} WITH (FORCE)`,
    );
  }

  /** Ends every connection, as a restart of PostgreSQL does. */
  async dropConnections() {
    await maintenanceDatabase.readRows(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [this.name],
    );
  }
}

const maintenanceDatabase = new Database('postgres');
