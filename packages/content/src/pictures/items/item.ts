import type { Graphic } from '../graphic';

/** A rendered spec item. `anchors.default` is at the selected part, when there is one. */
export interface Item extends Graphic {
  isFigure: boolean;
  hasSelectedPart: boolean;
}
