import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Command } from 'commander';

import {
  anonymizeCells,
  createSpecCell,
  KIT_SECTIONS,
  listDrawingCells,
  listKitCells,
  listPartCells,
  listTopicCells,
} from '../pictures/contactSheet/cells';
import { formatVocabulary, VOCABULARY_SECTION_NAMES } from '../pictures/contactSheet/vocabulary';
import { writeContactSheet } from '../pictures/contactSheet/writeContactSheet';
import { runCommand } from './runCommand';

interface CommandOptions {
  drawings?: string[];
  parts?: string[];
  topic?: string;
  terms?: string[];
  specs?: string[];
  kit?: string;
  list?: string[] | true;
  unlabelled?: true;
  output: string;
}

async function renderContactSheet(options: CommandOptions): Promise<void> {
  if (options.list) {
    const defaultSectionNames = VOCABULARY_SECTION_NAMES.filter((name) => name !== 'props');
    console.log(formatVocabulary(options.list === true ? defaultSectionNames : options.list));
    return;
  }
  if (options.terms && !options.topic) throw new Error('--terms requires --topic.');
  const cells = [
    ...listDrawingCells(options.drawings ?? []),
    ...listPartCells(options.parts ?? []),
    ...(options.topic ? listTopicCells(options.topic, options.terms) : []),
    ...(options.specs ?? []).map((spec) => createSpecCell(spec)),
    ...(options.kit ? listKitCells(options.kit) : []),
  ];
  if (cells.length === 0) {
    throw new Error('No pictures selected: pass --drawings, --parts, --topic, --specs or --kit.');
  }

  const outputPath = path.resolve(process.env.INIT_CWD ?? '.', options.output);
  const anonymized = options.unlabelled && anonymizeCells(cells);
  const { pagePaths, errors } = await writeContactSheet(anonymized?.cells ?? cells, outputPath);
  console.log(pagePaths.join('\n'));
  if (anonymized) {
    await writeFile(`${outputPath}.key.tsv`, anonymized.answerKey);
    console.log(`${outputPath}.key.tsv`);
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
}

await runCommand(
  new Command('content:render-contact-sheet')
    .description('Render pictures to labelled PNG grids.')
    .option('--drawings <name...>', 'drawings or categories of drawings')
    .option('--parts <drawing...>', 'every part of these drawings')
    .option('--topic <id>', 'the terms of a topic')
    .option('--terms <id...>', 'restrict --topic to these terms')
    .option('--specs <spec...>', 'picture specs, each in quotes')
    .option('--kit <section>', Object.keys(KIT_SECTIONS).join(', '))
    .option('--unlabelled', 'shuffle and number the cells, and write the answer key to a file')
    .option('--list [section...]', `print the vocabulary: ${VOCABULARY_SECTION_NAMES.join(', ')}`)
    .option('--output <png>', 'path of the first page', path.join(tmpdir(), 'contact-sheet.png'))
    .action(renderContactSheet),
);
