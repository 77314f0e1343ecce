import { getBearing } from '../geometry';
import type { Point } from '../graphic';
import { getShadeColour, type Tone } from '../palette';
import { drawCircle } from '../svg/shapes';
import type { Appearance } from './appearance';
import { getLayer } from './artLayers';
import { applyTones, GLOVE_TONE, PLACEHOLDERS, TROUSERS_TONE } from './colours';
import { createFrame, interpolatePoints, transformMarkup, transformPoint } from './frame';
import { drawDistalSegment, drawLimb, interpolateSections, type Section } from './limbShapes';
import { SIDES, type Side, type Skeleton } from './skeleton';

type Triple<Value> = [Value, Value, Value];

/** Radii at the proximal, middle and distal joint. */
const RADII = {
  arm: [12.5, 10.8, 7.6],
  sleeve: [14.6, 13, 10],
  leg: [20, 14.5, 9],
  trouserLeg: [21.5, 17, 13],
} satisfies Record<string, Triple<number>>;

const SHORT_SLEEVE_RATIO = 0.58;
const HEM_MARGIN = 22.5;
const SHORTS_RATIO = 0.62;

function createSections(
  joints: Triple<Point>,
  radii: Triple<number>,
  scale: number,
): Triple<Section> {
  const createSection = (index: 0 | 1 | 2): Section => ({
    ...joints[index],
    radius: radii[index] * scale,
  });
  return [createSection(0), createSection(1), createSection(2)];
}

/** Centres `markup` between `start` and `end`, with its y axis pointing to `end`. */
function attachToBone(markup: string, start: Point, end: Point, scale: number): string {
  const frame = createFrame(interpolatePoints(start, end, 0.5), getBearing(end, start), scale);
  return transformMarkup(frame, markup);
}

function getArmSections(
  { arms, limbScale }: Skeleton,
  side: Side,
  isSleeve: boolean,
): Triple<Section> {
  const { shoulder, elbow, wrist } = arms[side];
  return createSections([shoulder, elbow, wrist], isSleeve ? RADII.sleeve : RADII.arm, limbScale);
}

function getLimbAccessories(skeleton: Skeleton, side: Side, appearance: Appearance): string[] {
  return side === skeleton.primarySide ? appearance.accessories : [];
}

/** Draws the arm from shoulder to wrist; `drawForearm` adds the hand. */
export function drawArm(skeleton: Skeleton, side: Side, appearance: Appearance): string {
  const sleeve = getArmSections(skeleton, side, true);
  const [shoulder, elbow] = sleeve;
  const shortSleeve = [shoulder, interpolateSections(shoulder, elbow, SHORT_SLEEVE_RATIO)];
  const accessories = getLimbAccessories(skeleton, side, appearance);
  return [
    drawLimb(getArmSections(skeleton, side, false), PLACEHOLDERS.skin),
    drawLimb(appearance.hasLongSleeves ? sleeve : shortSleeve, PLACEHOLDERS.top),
    attachToBone(
      getLayer('accessories', accessories, 'upper-arm'),
      shoulder,
      elbow,
      skeleton.limbScale,
    ),
  ].join('');
}

/** Draws the forearm and hand as a separate layer, which can overlap the upper arm and the head. */
export function drawForearm(skeleton: Skeleton, side: Side, appearance: Appearance): string {
  const { hand, handShape } = skeleton.arms[side];
  const { hasGloves, hasLongSleeves } = appearance;
  const [, elbow, wrist] = getArmSections(skeleton, side, hasLongSleeves);
  const handMarkup = transformMarkup(hand, getLayer('hands', handShape, 'front'));
  const accessories = getLimbAccessories(skeleton, side, appearance);
  return [
    hasLongSleeves ? '' : drawDistalSegment(elbow, wrist, PLACEHOLDERS.skin),
    hasGloves ? applyTones(handMarkup, { skin: GLOVE_TONE }) : handMarkup,
    hasLongSleeves ? drawDistalSegment(elbow, wrist, PLACEHOLDERS.top) : '',
    attachToBone(getLayer('accessories', accessories, 'forearm'), elbow, wrist, skeleton.limbScale),
  ].join('');
}

function getTrousersTone({ role, tones }: Appearance): Tone {
  if (role.trousers !== 'top') return TROUSERS_TONE;
  return { base: tones.top.shade, shade: getShadeColour(tones.top.shade) };
}

function drawLeg(skeleton: Skeleton, side: Side, appearance: Appearance): string {
  const { hip, knee, ankle, foot } = skeleton.legs[side];
  const { limbScale, view } = skeleton;
  const { trousers, shorts } = appearance.role;
  const trouserLeg = createSections([hip, knee, ankle], RADII.trouserLeg, limbScale);
  const shortsLeg = [
    trouserLeg[0],
    interpolateSections(trouserLeg[0], trouserLeg[1], SHORTS_RATIO),
  ];
  const accessories = getLimbAccessories(skeleton, side, appearance);
  return [
    drawLimb(createSections([hip, knee, ankle], RADII.leg, limbScale), PLACEHOLDERS.skin),
    transformMarkup(foot, getLayer('feet', appearance.feet, view === 'side' ? 'side' : 'front')),
    trousers === 'none'
      ? ''
      : drawLimb(shorts ? shortsLeg : trouserLeg, getTrousersTone(appearance)),
    attachToBone(getLayer('accessories', accessories, 'shin'), knee, ankle, limbScale),
    transformMarkup(foot, getLayer('accessories', accessories, 'foot')),
  ].join('');
}

/** Draws the part of a gown or coat that covers `ratio` of the thighs. */
export function drawHem({ legs, limbScale }: Skeleton, ratio: number): string {
  const hips = interpolatePoints(legs.left.hip, legs.right.hip, 0.5);
  const knees = interpolatePoints(legs.left.knee, legs.right.knee, 0.5);
  // This frame aligns the thighs with the y axis, so that x measures the width across them.
  const thighFrame = createFrame(hips, -getBearing(knees, hips));
  const createSection = (centre: Point, joint: 'hip' | 'knee'): Section => {
    const width =
      transformPoint(thighFrame, legs.left[joint]).x -
      transformPoint(thighFrame, legs.right[joint]).x;
    return { ...centre, radius: Math.abs(width) / 2 + HEM_MARGIN * limbScale };
  };
  const top = createSection(hips, 'hip');
  const bottom = interpolateSections(top, createSection(knees, 'knee'), ratio);
  const buttock = drawCircle(
    legs.right.hip,
    RADII.trouserLeg[0] * limbScale,
    PLACEHOLDERS.top.base,
  );
  return buttock + drawDistalSegment(top, bottom, PLACEHOLDERS.top);
}

export function drawLegs(skeleton: Skeleton, appearance: Appearance): string {
  return SIDES.map((side) => drawLeg(skeleton, side, appearance)).join('');
}
