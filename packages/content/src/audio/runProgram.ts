import { execFile } from 'node:child_process';

/** Runs program without a shell, and returns its standard output. */
export function runProgram(program: string, args: string[], cwd: string): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(program, args, { cwd }, (error, stdout, stderr) => {
      if (!error) resolve(stdout);
      else if (error.code === 'ENOENT') {
        reject(new Error(`${program} is not on PATH; docs/catalog.md lists the audio packages`));
      } else {
        reject(new Error(`${program} failed (${error.signal ?? error.code}): ${stderr.trim()}`));
      }
    });
  });
}
