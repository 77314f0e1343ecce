import sharp from 'sharp';

const WIDTH = 800;
const HEIGHT = 600;
const WEBP_QUALITY = 80;

/** Converts an editor's picture to the size and format of the rendered ones, cropping to fill. */
export function convertCustomPicture(filePath: string): Promise<Buffer> {
  return sharp(filePath)
    .autoOrient()
    .resize(WIDTH, HEIGHT)
    .flatten({ background: 'white' })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}
