import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createSvgDocument } from '../svg/markup';
import { anonymizeCells, createSpecCell } from './cells';
import { writeContactSheet } from './writeContactSheet';

let outputDirectory: string;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'contact-sheet-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

it('starts a numbered page after 30 cells', { timeout: 30_000 }, async () => {
  const cells = Array.from({ length: 31 }, () => ({
    label: 'empty',
    composeSvg: () => createSvgDocument(320, 240, ''),
  }));
  await writeContactSheet(cells, path.join(outputDirectory, 'sheet.png'));
  expect(readdirSync(outputDirectory).sort()).toEqual(['sheet-2.png', 'sheet.png']);
});

it('reports an invalid spec and still writes the page', { timeout: 30_000 }, async () => {
  const outputPath = path.join(outputDirectory, 'sheet.png');
  const cells = [createSpecCell('heart'), createSpecCell('', 'pulse')];
  expect(await writeContactSheet(cells, outputPath)).toEqual({
    pagePaths: [outputPath],
    errors: ['pulse: The picture spec is empty.'],
  });
});

it('maps the numbers of anonymized cells to their labels in the answer key', () => {
  const { cells, answerKey } = anonymizeCells(
    ['a', 'b', 'c'].map((label) => ({ label, composeSvg: () => label })),
  );
  expect(answerKey).toBe(cells.map((cell) => `${cell.label}\t${cell.composeSvg()}\n`).join(''));
});
