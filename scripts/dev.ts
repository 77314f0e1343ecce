import { spawn } from 'node:child_process';
import path from 'node:path';

import { startApiServer } from './apiServer';
import { REPOSITORY_DIRECTORY } from './serverEnvironment';

// The API listens on every interface, so that a phone on the same network can reach it.
const apiProcess = startApiServer('0.0.0.0', process.env.EXPO_PUBLIC_API_PORT ?? '8000');

// Expo inherits the terminal, which it needs for its QR code and key commands.
const expoProcess = spawn('expo', ['start', 'dev', '--go', ...process.argv.slice(2)], {
  cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile'),
  stdio: 'inherit',
});

function stopProcesses(): void {
  apiProcess.kill();
  expoProcess.kill();
}

for (const childProcess of [apiProcess, expoProcess]) {
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopProcesses();
  });
}
process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);
