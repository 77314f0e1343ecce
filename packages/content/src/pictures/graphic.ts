export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** SVG markup with its bounding box and named anchor points, all in one coordinate system. */
export interface Graphic {
  markup: string;
  bounds: Box;
  anchors: Record<string, Point>;
  /** True when the lower edge is a crop line that must lie on the edge of its container. */
  isCropped?: boolean;
}
