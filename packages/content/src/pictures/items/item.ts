import type { Graphic } from '../graphic';

/** A rendered spec item. `anchors.default` is at the selected part, when there is one. */
export interface Item extends Graphic {
  isFigure: boolean;
  /** True when the item faces left. */
  isMirrored: boolean;
  hasSelectedPart: boolean;
  /** Main colour of a drawing or prop, with which its background must contrast. */
  dominantColour?: string;
}
