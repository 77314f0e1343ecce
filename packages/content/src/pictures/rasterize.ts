import sharp, { type Sharp } from 'sharp';
import { CARD } from './geometry';

const SVG_DENSITY = 72;
const OUTPUT_WIDTH = 800;
const OUTPUT_HEIGHT = (OUTPUT_WIDTH * CARD.height) / CARD.width;
const WEBP_QUALITY = 80;

/** Opens a card-sized SVG document at `pixelWidth`. */
export function createRaster(svg: string, pixelWidth: number): Sharp {
  return sharp(Buffer.from(svg), { density: (SVG_DENSITY * pixelWidth) / CARD.width });
}

function encodeWebp(image: Sharp): Promise<Buffer> {
  return image.webp({ quality: WEBP_QUALITY }).toBuffer();
}

/** Encodes the result of `composePicture` as an 800 × 600 WebP image. */
export function rasterizePicture(svg: string): Promise<Buffer> {
  return encodeWebp(createRaster(svg, OUTPUT_WIDTH).removeAlpha());
}

/** Converts an editor's picture to the size and format of the rendered ones, cropping to fill. */
export function convertCustomPicture(filePath: string): Promise<Buffer> {
  return encodeWebp(
    sharp(filePath)
      .autoOrient()
      .resize(OUTPUT_WIDTH, OUTPUT_HEIGHT)
      .flatten({ background: 'white' }),
  );
}
