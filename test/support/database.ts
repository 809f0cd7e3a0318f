import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { withUser } from '../../server/src/database/connect';

function urlOf(database: string) {
  const url = new URL(withUser(process.env.DATABASE_URL || 'postgres://localhost'));
  url.pathname = `/${database}`;
  return url.href;
}

async function administer(statement: string) {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database with a random name, on the PostgreSQL at DATABASE_URL or on localhost. */
export async function createTestDatabase() {
  const name = `stockbed_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    name,
    url: urlOf(name),
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}
