import sharp from 'sharp';
import { expect, it } from 'vitest';
import { composePicture } from './composePicture';
import { rasterizePicture } from './rasterize';

it('encodes an opaque 800 × 600 WebP image', async () => {
  const image = await rasterizePicture(composePicture('liver+inflamed', 'hepatitis'));
  expect(await sharp(image).metadata()).toMatchObject({
    format: 'webp',
    width: 800,
    height: 600,
    hasAlpha: false,
  });
});
