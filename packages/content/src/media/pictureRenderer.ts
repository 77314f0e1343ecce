export interface PictureRenderer {
  composePicture(spec: string, termId: string): string;
  /** Returns the hash of the result of composePicture. */
  hashPicture(spec: string, termId: string): string;
  getPictureSignature(spec: string): string;
  rasterizePicture(svg: string): Promise<Buffer>;
}

/** Imports the renderer on demand: text-only and audio-only runs need not load its artwork. */
export function loadPictureRenderer(): Promise<PictureRenderer> {
  return import('../pictures');
}
