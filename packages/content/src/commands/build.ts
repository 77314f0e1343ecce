import path from 'node:path';

import { Command } from 'commander';

import { buildCatalog, CATALOG_FILE_NAME } from '../catalog/buildCatalog';
import { getContentPaths, PACKAGE_DIRECTORY } from '../contentPaths';
import { reportFindings, runCommand } from './runCommand';

await runCommand(
  new Command('content:build')
    .description('Write the catalog file and its media.')
    .option(
      '--output-directory <path>',
      'destination; a relative path starts at packages/content',
      'dist',
    )
    .option('--skip-incomplete', 'omit invalid cards and cards without media, to preview drafts')
    .action((options: { outputDirectory: string; skipIncomplete?: boolean }) => {
      const outputDirectory = path.resolve(PACKAGE_DIRECTORY, options.outputDirectory);
      const catalogPath = path.join(outputDirectory, CATALOG_FILE_NAME);
      const result = buildCatalog(getContentPaths(), {
        outputDirectory,
        publishedAt: new Date(),
        skipIncomplete: options.skipIncomplete,
      });
      if (result.status === 'failed') {
        reportFindings(result.findings);
        console.log(`The catalog was not built. Errors: ${result.findings.length}`);
      } else if (result.status === 'unchanged') {
        console.log(`${catalogPath} is up to date.`);
      } else {
        console.log(
          `Built ${catalogPath}. Topics: ${result.topicCount}, terms: ${result.termCount}`,
        );
      }
    }),
);
