const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const LOOPBACK_ADDRESS = '127.0.0.1';
const BASE_PORTS = {
  api: 8080,
  metro: 8081,
  preview: 8082,
  identityProvider: 8083,
  mailPage: 8084,
  smtp: 8085,
};

const envFilePath = path.join(PROJECT_ROOT, '.env');
if (fs.existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

const portOffset = Number(process.env.DEV_PORT_OFFSET || 0);

module.exports = {
  PROJECT_ROOT,
  OUTPUT_DIRECTORY: path.join(PROJECT_ROOT, 'out'),
  LOOPBACK_ADDRESS,
  DATABASE_URL: process.env.DATABASE_URL || 'postgres://localhost/crewsquare',
  REDIS_URL: process.env.REDIS_URL || 'redis://localhost:6379',
  DEV_HOST: process.env.DEV_HOST || undefined,
  DEV_PORTS: Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  ),
};
