import os from 'node:os';

import { Command, InvalidArgumentError, Option } from 'commander';

import { encodeRecordings } from '../audio/encodeClips';
import { synthesizeClips } from '../audio/synthesizeClips';
import { getContentPaths } from '../contentPaths';
import { MEDIA_EXTENSIONS, type MediaKind } from '../media/mediaFiles';
import { loadPictureRenderer } from '../media/pictureRenderer';
import { renderMedia } from '../media/renderMedia';
import { reportFindings, runCommand } from './runCommand';

function parseJobCount(value: string): number {
  if (!/^[1-9]\d*$/.test(value)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(value);
}

await runCommand(
  new Command('content:render-media')
    .description('Render missing pictures and audio clips, and remove stale ones.')
    .argument('[topic-id...]', 'render only these topics')
    .addOption(
      new Option('--only <kind>', 'render one kind of media').choices(
        Object.keys(MEDIA_EXTENSIONS),
      ),
    )
    .option('--jobs <count>', 'topics rendered at once', parseJobCount, os.availableParallelism())
    .action(async (topicIds: string[], { only, jobs }: { only?: MediaKind; jobs: number }) => {
      const { renderedCount, removedCount, findings } = await renderMedia(getContentPaths(), {
        topicIds,
        jobCount: jobs,
        audioRenderer: only === 'pictures' ? undefined : { synthesizeClips, encodeRecordings },
        pictureRenderer: only === 'audio' ? undefined : await loadPictureRenderer(),
        onTopicRendered: (topicId, result) => {
          if (result.renderedCount > 0) console.log(`${topicId}: rendered ${result.renderedCount}`);
        },
      });
      reportFindings(findings);
      console.log(
        `Rendered: ${renderedCount}, removed: ${removedCount}, errors: ${findings.length}`,
      );
    }),
);
