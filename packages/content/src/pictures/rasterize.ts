import sharp, { type Sharp } from 'sharp';
import { CARD } from './geometry';

const SVG_DENSITY = 72;
const OUTPUT_WIDTH = 800;
const WEBP_QUALITY = 80;

/** Opens a card-sized SVG document at `pixelWidth`. */
export function createRaster(svg: string, pixelWidth: number): Sharp {
  return sharp(Buffer.from(svg), { density: (SVG_DENSITY * pixelWidth) / CARD.width });
}

/** Encodes the result of `composePicture` as an 800 × 600 WebP image. */
export function rasterizePicture(svg: string): Promise<Buffer> {
  return createRaster(svg, OUTPUT_WIDTH).removeAlpha().webp({ quality: WEBP_QUALITY }).toBuffer();
}
