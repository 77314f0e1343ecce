import { type ChildProcess, spawn } from 'node:child_process';

import {
  CATALOG_PATH,
  REPOSITORY_DIRECTORY,
  requirePython,
  runCommand,
  runPythonModule,
  SERVER_DIRECTORY,
} from './serverEnvironment';

/** Builds the catalog, migrates the database, publishes the catalog and starts the API. */
export function startApiServer(host: string, port: string): ChildProcess {
  const pythonPath = requirePython();
  runCommand('npm', ['run', '--silent', 'content:build'], REPOSITORY_DIRECTORY);
  runPythonModule(['app.cli', 'migrate']);
  runPythonModule(['app.cli', 'publish', CATALOG_PATH]);
  return spawn(
    pythonPath,
    ['-m', 'uvicorn', 'app.main:app', '--host', host, '--port', port, '--no-access-log'],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}
