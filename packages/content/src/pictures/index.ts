export { composePicture } from './composePicture';
export { rasterizePicture } from './rasterize';
export { getPictureSignature } from './signature';
