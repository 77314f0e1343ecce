import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startApiServer } from './apiServer';
import { SERVER_DIRECTORY } from './serverEnvironment';

const port = process.argv[2];
if (!port) throw new Error('Usage: startTestApi.ts <port>');

const dataDirectory = path.join(SERVER_DIRECTORY, 'var/end-to-end');
rmSync(dataDirectory, { recursive: true, force: true });
mkdirSync(dataDirectory, { recursive: true });
process.env.DATABASE_URL = `sqlite:///${path.join(dataDirectory, 'catalog.sqlite3')}`;
process.env.MEDIA_DIRECTORY = path.join(dataDirectory, 'media');

startApiServer('127.0.0.1', port);
