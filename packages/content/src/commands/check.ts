import { Command } from 'commander';

import { checkContent } from '../checks/checkContent';
import { getContentPaths } from '../contentPaths';
import { isWarningName } from '../findings';
import { loadPictureRenderer } from '../media/pictureRenderer';
import { reportFindings, runCommand } from './runCommand';

await runCommand(
  new Command('content:check')
    .description('Run the editorial checks on the topic files.')
    .argument('[topic-id...]', 'report only on these topics')
    .option('--text-only', 'ignore pictures and media')
    .option('--skip-media', 'check picture specs but not rendered files')
    .action(async (topicIds: string[], options: { textOnly?: boolean; skipMedia?: boolean }) => {
      const { cardCount, findings } = checkContent(getContentPaths(), {
        topicIds,
        pictureRenderer: options.textOnly ? undefined : await loadPictureRenderer(),
        skipMedia: options.skipMedia,
      });
      reportFindings(findings);
      const warningCount = findings.filter(({ checkName }) => isWarningName(checkName)).length;
      const errorCount = findings.length - warningCount;
      console.log(`Cards: ${cardCount}, errors: ${errorCount}, warnings: ${warningCount}`);
      if (warningCount > 0) {
        console.log(
          'Fix each warning, or accept it on its card: acceptedWarnings: { <check-name>: <reason> }',
        );
      }
    }),
);
