/** Creates and drops databases on the developer's PostgreSQL server. */
import { userInfo } from 'node:os';
import pRetry from 'p-retry';
import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';
const INSUFFICIENT_PRIVILEGE = '42501';

/** DATABASE_URL, or pg's defaults (PGHOST, PGUSER and so on) with the `postgres` database. */
function getServerUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return (
    process.env.DATABASE_URL || `postgres:///${process.env.PGDATABASE ?? 'postgres'}?user=${user}`
  );
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function connectToServer(): Promise<pg.Client> {
  const client = new pg.Client(getServerUrl());
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/postgres.`,
    );
  });
  return client;
}

async function executeOnServer(sql: string): Promise<void> {
  const client = await connectToServer();
  await client.query(sql).finally(() => client.end());
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await executeOnServer(`CREATE DATABASE ${database} TEMPLATE ${template} ENCODING 'UTF8'`).catch(
    (error: pg.DatabaseError) => {
      if (error.code !== DUPLICATE_DATABASE) throw error;
    },
  );
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`;
  // Only a superuser may end an autovacuum worker, so other roles wait for it to leave.
  await pRetry(() => executeOnServer(sql), {
    minTimeout: 200,
    shouldRetry: ({ error }) => (error as pg.DatabaseError).code === INSUFFICIENT_PRIVILEGE,
  });
}
