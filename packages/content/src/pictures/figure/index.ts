import { flipGraphic } from '../geometry';
import type { Graphic } from '../graphic';
import { getByName } from '../../nameLookup';
import { WHITE } from '../palette';
import { clipMarkup, drawRect } from '../svg/shapes';
import { getBodyAnchors } from './anchors';
import { resolveAppearance } from './appearance';
import { GESTURES, POSES, ROLES, type Gesture } from './data';
import { drawBody } from './drawBody';
import { transformPoint } from './frame';
import { measureMarkup } from './measureMarkup';
import { validateOptions, type FigureOptions } from './options';
import { buildSkeleton } from './skeleton';

export { FIGURE_OPTION_VALUES } from './options';

export const FIGURE_ROLES: readonly string[] = Object.keys(ROLES);

/** The y coordinate of each crop line in the torso frame. */
const CROP_LINES: Record<string, number> = { bust: -8, head: -84 };
const MAX_CROPPED_LEAN = 45;

/** Without `hand`, selects the gesture that displays the figure's accessory or build. */
function selectGesture({ hand, pose, wear, build }: FigureOptions): Gesture {
  const defaultName = Object.entries(GESTURES).find(
    ([, { defaultFor, overridesPose }]) =>
      (!pose || overridesPose) && defaultFor.some((value) => value === wear || value === build),
  )?.[0];
  return getByName('hand', hand ?? defaultName ?? 'rest', GESTURES);
}

/** Renders a person; traits that `options` omits are selected by `seed`. */
export function renderFigure(role: string, options: FigureOptions, seed: number): Graphic {
  validateOptions(options);
  const gesture = selectGesture(options);
  const pose = getByName('pose', options.pose ?? gesture.pose ?? 'stand', POSES);
  const roleDefaults = getByName('role', role, ROLES);
  const face = pose.face ?? roleDefaults.face;
  const appearance = resolveAppearance({ ...roleDefaults, face }, options, seed);
  const crop = options.crop ?? (options.pose || appearance.hasLegAccessory ? 'full' : 'bust');
  const cropLine = CROP_LINES[crop];
  const isCropped = cropLine !== undefined;
  if (isCropped && Math.abs(pose.lean) > MAX_CROPPED_LEAN) {
    throw new Error(`crop=${crop} requires an upright pose; got pose=${options.pose}.`);
  }

  const skeleton = buildSkeleton(pose, gesture, appearance);
  const markup = drawBody(skeleton, pose, gesture, appearance);
  const maxY = isCropped ? transformPoint(skeleton.torso, { x: 0, y: cropLine }).y : Infinity;
  const bounds = measureMarkup(markup, maxY);
  // Anchors below the crop line are omitted, so that a spec cannot mark an invisible part.
  const anchors = Object.fromEntries(
    Object.entries(getBodyAnchors(skeleton)).filter(([, { y }]) => y <= maxY),
  );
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
