import type { Command } from 'commander';

import { type Finding, formatFinding, getErrorMessage } from '../findings';

/** Prints one line per finding, and sets a failing exit code if there are any. */
export function reportFindings(findings: Finding[]): void {
  if (findings.length === 0) return;
  console.log(findings.map(formatFinding).join('\n'));
  process.exitCode = 1;
}

/** Runs command on process.argv, reporting a thrown error without a stack trace. */
export async function runCommand(command: Command): Promise<void> {
  try {
    await command.parseAsync();
  } catch (error) {
    console.error(`error: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  }
}
