import type { Point } from '../graphic';
import { getShadeColour } from '../palette';
import { drawPolygon } from '../svg/shapes';
import type { Appearance } from './appearance';
import { getLayer } from './artLayers';
import { applyTones, GLOVE_TONE, PLACEHOLDERS, TROUSERS_TONE, type Tone } from './colours';
import { createFrame, getBearing, interpolatePoints, transformMarkup } from './frame';
import { drawLimb, interpolateSections, type Section } from './limbShapes';
import type { Side, Skeleton } from './skeleton';

type Triple<Value> = [Value, Value, Value];

/** Radii at the proximal, middle and distal joint. */
const RADII = {
  arm: [12.5, 10.8, 7.6],
  sleeve: [14.6, 13, 10],
  leg: [20, 14.5, 9],
  trouserLeg: [21.5, 17, 13],
  hem: [22.5, 23, 0],
} satisfies Record<string, Triple<number>>;

const SHORT_SLEEVE_RATIO = 0.58;
const SHORTS_RATIO = 0.62;

function createSections(
  joints: Triple<Point>,
  radii: Triple<number>,
  scale: number,
): Triple<Section> {
  const createSection = (index: 0 | 1 | 2) => ({ ...joints[index], radius: radii[index] * scale });
  return [createSection(0), createSection(1), createSection(2)];
}

/** Centres `markup` between `start` and `end`, with its y axis pointing to `end`. */
function attachToBone(markup: string, start: Point, end: Point, scale: number): string {
  const frame = createFrame(interpolatePoints(start, end, 0.5), getBearing(end, start), scale);
  return transformMarkup(frame, markup);
}

export function drawArm(skeleton: Skeleton, side: Side, appearance: Appearance): string {
  const { shoulder, elbow, wrist, hand, handShape } = skeleton.arms[side];
  const { limbScale } = skeleton;
  const arm = createSections([shoulder, elbow, wrist], RADII.arm, limbScale);
  const sleeve = createSections([shoulder, elbow, wrist], RADII.sleeve, limbScale);
  const handArt = transformMarkup(hand, getLayer('hands', handShape, 'front'));
  const handMarkup = appearance.hasGloves ? applyTones(handArt, { skin: GLOVE_TONE }) : handArt;
  const accessories = side === skeleton.primarySide ? appearance.accessories : [];
  const shortSleeve = [sleeve[0], interpolateSections(sleeve[0], sleeve[1], SHORT_SLEEVE_RATIO)];
  // A flexed forearm overlaps the short sleeve, so its distal part is painted again above it.
  const distalForearm = [interpolateSections(arm[1], arm[2], 0.1), arm[2]];
  const layers = appearance.hasLongSleeves
    ? [handMarkup, drawLimb(sleeve, PLACEHOLDERS.top)]
    : [
        drawLimb(arm, PLACEHOLDERS.skin),
        drawLimb(shortSleeve, PLACEHOLDERS.top),
        drawLimb(distalForearm, PLACEHOLDERS.skin),
        handMarkup,
      ];
  return [
    ...layers,
    attachToBone(getLayer('accessories', accessories, 'upper-arm'), shoulder, elbow, limbScale),
    attachToBone(getLayer('accessories', accessories, 'forearm'), elbow, wrist, limbScale),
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
  const accessories = side === skeleton.primarySide ? appearance.accessories : [];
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
function drawHem({ legs, limbScale }: Skeleton, ratio: number): string {
  const panels = [legs.left, legs.right].map(({ hip, knee, ankle }) => {
    const [top, bottom] = createSections([hip, knee, ankle], RADII.hem, limbScale);
    return [top, interpolateSections(top, bottom, ratio)];
  });
  const centrePanel = panels.flatMap((panel, index) => (index === 0 ? panel : panel.toReversed()));
  return (
    panels.map((panel) => drawLimb(panel, PLACEHOLDERS.top)).join('') +
    drawPolygon(centrePanel, PLACEHOLDERS.top.base, { stroke: 'none' })
  );
}

export function drawLegs(skeleton: Skeleton, appearance: Appearance): string {
  const { hem } = appearance.role;
  return [
    drawLeg(skeleton, 'left', appearance),
    drawLeg(skeleton, 'right', appearance),
    hem > 0 ? drawHem(skeleton, hem) : '',
  ].join('');
}
