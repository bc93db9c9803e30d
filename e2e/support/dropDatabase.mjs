import {userInfo} from 'node:os';
import pg from 'pg';

const url = new URL(process.env.DATABASE_URL);
const databaseName = url.pathname.slice(1);
if (!databaseName.endsWith('_e2e')) {
  throw new Error(`database name must end with _e2e, received ${databaseName}`);
}

url.pathname = '/postgres';
pg.defaults.user = userInfo().username;
const client = new pg.Client(url.href);
await client.connect();
await client.query(
  `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
);
await client.end();
