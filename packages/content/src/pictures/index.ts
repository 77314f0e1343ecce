import { PACKAGE_DIRECTORY } from '../contentPaths';
import { composePicture, listScenePaths } from './composePicture';
import { createPictureHasher } from './createPictureHasher';

export { composePicture };
export { rasterizePicture } from './rasterize';
export { getPictureSignature } from './signature';

export const hashPicture = createPictureHasher(PACKAGE_DIRECTORY, {
  composePicture,
  listScenePaths,
});
