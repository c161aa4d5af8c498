import {Client, escapeIdentifier} from 'pg';

export const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/gigbag_dev';

/** Returns databaseUrl with another database name. */
export function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;
}

async function runStatement(statement: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL, such as postgres://user:password@localhost:5432/gigbag_dev.',
    );
  });
  try {
    return (await client.query(statement, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  if ((await runStatement('SELECT FROM pg_database WHERE datname = $1', [name])) === 0) {
    await runStatement(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runStatement(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
