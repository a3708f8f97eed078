const os = require('node:os');
const pg = require('pg');
const {SetupError} = require('./SetupError');
const {DATABASE_URL} = require('./settings');

const MAINTENANCE_DATABASE = 'postgres';
const INSUFFICIENT_PRIVILEGE = '42501';

// pg reads $USER, which can be unset; the Go server asks the operating system.
pg.defaults.user = os.userInfo().username;

const BASE_DATABASE = decodeURIComponent(
  new URL(DATABASE_URL).pathname.slice(1),
);

function getDatabaseUrl(database) {
  return Object.assign(new URL(DATABASE_URL), {pathname: database}).href;
}

async function runQuery(database, sql, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(database),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

async function checkPostgres() {
  try {
    await runQuery(MAINTENANCE_DATABASE, 'SELECT 1');
  } catch (error) {
    const {host} = new URL(DATABASE_URL);
    const reason = error.message || error.code;
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${host} (${reason}): start it, or set DATABASE_URL.`,
    );
  }
}

async function createDatabaseIfMissing(database) {
  const {rowCount} = await runQuery(
    MAINTENANCE_DATABASE,
    'SELECT FROM pg_database WHERE datname = $1',
    [database],
  );
  if (rowCount > 0) {
    return;
  }
  try {
    await runQuery(
      MAINTENANCE_DATABASE,
      `CREATE DATABASE ${pg.escapeIdentifier(database)}`,
    );
  } catch (error) {
    throw error.code === INSUFFICIENT_PRIVILEGE
      ? new SetupError(
          'The role in DATABASE_URL cannot create databases: run ALTER ROLE <role> CREATEDB.',
        )
      : error;
  }
}

function copyDatabase(source, destination) {
  const [sourceName, destinationName] = [source, destination].map(
    pg.escapeIdentifier,
  );
  return runQuery(
    MAINTENANCE_DATABASE,
    `CREATE DATABASE ${destinationName} TEMPLATE ${sourceName} STRATEGY FILE_COPY`,
  );
}

function dropDatabase(database) {
  return runQuery(
    MAINTENANCE_DATABASE,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(database)} WITH (FORCE)`,
  );
}

async function hasCompanies(database) {
  const {rowCount} = await runQuery(database, 'SELECT FROM companies LIMIT 1');
  return rowCount > 0;
}

module.exports = {
  runQuery,
  BASE_DATABASE,
  getDatabaseUrl,
  checkPostgres,
  copyDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  hasCompanies,
};
