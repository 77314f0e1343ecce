import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'services/api');
export const CATALOG_PATH = path.join(REPOSITORY_DIRECTORY, 'packages/content/dist/catalog.json');

const INSTALL_COMMAND =
  'micromamba create -y -p ./services/api/.venv -c conda-forge python=3.12 --file services/api/requirements.txt';

/** Returns the server's interpreter, or exits with the command that installs its packages. */
export function requirePython(): string {
  const binaryDirectory = path.join(SERVER_DIRECTORY, '.venv/bin');
  if (!existsSync(path.join(binaryDirectory, 'uvicorn'))) {
    console.error(
      `The server's packages are not installed. From the repository root, run:\n\n  ${INSTALL_COMMAND}\n`,
    );
    process.exit(1);
  }
  return path.join(binaryDirectory, 'python');
}

/** Runs a command in the foreground, and exits with its status when it fails. */
export function runCommand(
  command: string,
  commandArguments: string[],
  workingDirectory: string,
): void {
  const { status, error } = spawnSync(command, commandArguments, {
    cwd: workingDirectory,
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export function runPythonModule(moduleArguments: string[]): void {
  runCommand(requirePython(), ['-m', ...moduleArguments], SERVER_DIRECTORY);
}
