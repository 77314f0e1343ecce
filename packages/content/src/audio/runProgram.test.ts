import { expect, it } from 'vitest';

import { runProgram } from './runProgram';

it('names a program that is not installed', async () => {
  await expect(runProgram('wardspeak-missing', [], '.')).rejects.toThrow(
    'wardspeak-missing is not on PATH',
  );
});

it('reports the exit code and standard error of a failed program', async () => {
  const script = 'console.error("no voice"); process.exit(3)';
  await expect(runProgram(process.execPath, ['-e', script], '.')).rejects.toThrow(
    'failed (3): no voice',
  );
});
