import { flipGraphic } from '../geometry';
import type { Graphic } from '../graphic';
import { getByName } from '../nameLookup';
import { WHITE } from '../palette';
import { clipMarkup, drawRect } from '../svg/shapes';
import { getBodyAnchors } from './anchors';
import { resolveAppearance } from './appearance';
import { GESTURES, POSES, ROLES } from './data';
import { drawBody } from './drawBody';
import { transformPoint } from './frame';
import { measureMarkup } from './measureMarkup';
import { validateOptions, type FigureOptions } from './options';
import { buildSkeleton } from './skeleton';

export { FIGURE_OPTION_VALUES } from './options';

export const FIGURE_ROLES: readonly string[] = Object.keys(ROLES);

/** The y coordinate of each crop line in the torso frame. */
const CROP_LINES: Record<string, number> = { bust: -4, head: -84 };
const MAX_CROPPED_LEAN = 45;

/** Renders a person; traits that `options` omits are selected by `seed`. */
export function renderFigure(role: string, options: FigureOptions, seed: number): Graphic {
  validateOptions(options);
  const appearance = resolveAppearance(getByName('role', role, ROLES), options, seed);
  const defaultGesture = appearance.accessories.includes('sling') ? 'sling' : 'rest';
  const gesture = getByName('hand', options.hand ?? defaultGesture, GESTURES);
  const pose = getByName('pose', options.pose ?? gesture.pose ?? 'stand', POSES);
  const crop = options.crop ?? (options.pose ? 'full' : 'bust');
  const cropLine = CROP_LINES[crop];
  const isCropped = cropLine !== undefined;
  if (isCropped && Math.abs(pose.lean) > MAX_CROPPED_LEAN) {
    throw new Error(`crop=${crop} requires an upright pose; got pose=${options.pose}.`);
  }

  const skeleton = buildSkeleton(pose, gesture, appearance);
  const markup = drawBody(skeleton, pose, appearance);
  const maxY = isCropped ? transformPoint(skeleton.torso, { x: 0, y: cropLine }).y : undefined;
  const bounds = measureMarkup(markup, maxY);
  const anchors = getBodyAnchors(skeleton);
  const graphic = {
    markup: isCropped ? clipMarkup(markup, drawRect(bounds, WHITE)) : markup,
    bounds,
    anchors: {
      ...anchors,
      default: getByName('anchor', crop === 'head' ? 'forehead' : 'chest', anchors),
    },
    isCropped,
  };
  return options.facing === 'left' ? flipGraphic(graphic) : graphic;
}
