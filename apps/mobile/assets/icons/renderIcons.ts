import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

/** Writes a PNG beside each SVG of this directory, at the SVG's width and height. */
async function renderIcons(): Promise<void> {
  for (const fileName of await readdir(__dirname)) {
    const { name, ext } = path.parse(fileName);
    if (ext !== '.svg') continue;
    const image = sharp(path.join(__dirname, fileName));
    // App Store Connect rejects an icon that has an alpha channel.
    if ((await image.stats()).isOpaque) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(__dirname, `${name}.png`));
  }
}

void renderIcons();
