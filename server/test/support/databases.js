import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database beside that of DATABASE_URL. With no such setting, `url` is null and SQLite is used. */
export async function createScratchDatabase() {
  if (!process.env.DATABASE_URL) return { url: null, drop: async () => {} };
  const name = `eqi_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
