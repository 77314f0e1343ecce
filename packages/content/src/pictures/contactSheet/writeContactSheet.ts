import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { getErrorMessage } from '../../findings';
import { CARD, createBox } from '../geometry';
import { COLOURS, INK, WHITE } from '../palette';
import { createRaster } from '../rasterize';
import { createElement, createSvgDocument } from '../svg/markup';
import { drawRect, drawText } from '../svg/shapes';

export interface Cell {
  label: string;
  /** Returns a card-sized SVG document. An exception affects only this cell. */
  composeSvg: () => string;
}

interface ContactSheetResult {
  pagePaths: string[];
  errors: string[];
}

const CELLS_PER_PAGE = 30;
const MAX_COLUMN_COUNT = 6;
const GAP = 8;
const CELL = createBox(0, 0, CARD.width, CARD.height + 58);

function drawWrappedText(text: string, top: number, colour: string): string {
  const lines = text.match(/\S.{0,33}(?=\s|$)|\S{34}/g) ?? [];
  return lines
    .map((line, index) =>
      drawText(line, { x: CELL.width / 2, y: top + index * 18 }, 17, colour, CELL.width - GAP),
    )
    .join('');
}

function rasterizeCell(content: string, label: string): Promise<Buffer> {
  const markup =
    createElement('svg', { ...CARD }, content) + drawWrappedText(label, CARD.height + 12, INK);
  return createRaster(createSvgDocument(CELL.width, CELL.height, markup), CELL.width)
    .png()
    .toBuffer();
}

async function renderCell({ label, composeSvg }: Cell): Promise<{ image: Buffer; error?: string }> {
  try {
    return { image: await rasterizeCell(composeSvg(), label) };
  } catch (error) {
    const message = getErrorMessage(error);
    // The error may name a character that the font lacks.
    const replaceNonAscii = (text: string): string => text.replace(/[^ -~]/g, '?');
    const content =
      drawRect(CARD, COLOURS.steel.highlight) +
      drawWrappedText(replaceNonAscii(message), 24, COLOURS.red.shade);
    return {
      image: await rasterizeCell(content, replaceNonAscii(label)),
      error: `${label}: ${message}`,
    };
  }
}

async function writePage(images: readonly Buffer[], pagePath: string): Promise<void> {
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(Math.sqrt(images.length)));
  const getLeft = (columnIndex: number): number => GAP + columnIndex * (CELL.width + GAP);
  const getTop = (rowIndex: number): number => GAP + rowIndex * (CELL.height + GAP);
  const [width, height] = [getLeft(columnCount), getTop(Math.ceil(images.length / columnCount))];
  await sharp({ create: { width, height, channels: 3, background: WHITE } })
    .composite(
      images.map((input, index) => ({
        input,
        left: getLeft(index % columnCount),
        top: getTop(Math.floor(index / columnCount)),
      })),
    )
    .toFile(pagePath);
}

/** Writes page 1 to `outputPath` and page n to `<name>-<n>.png` beside it. */
export async function writeContactSheet(
  cells: readonly Cell[],
  outputPath: string,
): Promise<ContactSheetResult> {
  const { dir, name, ext } = path.parse(outputPath);
  await mkdir(dir, { recursive: true });
  const results = await Promise.all(cells.map(renderCell));
  const pagePaths: string[] = [];
  for (let startIndex = 0; startIndex < results.length; startIndex += CELLS_PER_PAGE) {
    const suffix = startIndex === 0 ? '' : `-${pagePaths.length + 1}`;
    const pagePath = path.join(dir, `${name}${suffix}${ext}`);
    const images = results.slice(startIndex, startIndex + CELLS_PER_PAGE).map(({ image }) => image);
    await writePage(images, pagePath);
    pagePaths.push(pagePath);
  }
  return { pagePaths, errors: results.flatMap(({ error }) => error ?? []) };
}
