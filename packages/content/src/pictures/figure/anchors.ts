import type { Point } from '../graphic';
import { ANCHOR_POSITIONS } from './data';
import { interpolatePoints, transformPoint, type Frame } from './frame';
import { SIDES, type Arm, type Side, type Skeleton } from './skeleton';

type Anchors = Record<string, Point>;

function getHandAnchors({ wrist, palm, hand }: Arm): Anchors {
  return {
    wrist,
    hand: palm,
    palm,
    knuckle: transformPoint(hand, { x: 0, y: -21 }),
    finger: transformPoint(hand, { x: -5, y: -31 }),
    thumb: transformPoint(hand, { x: -15, y: -16 }),
  };
}

function getLimbAnchors({ arms, legs }: Skeleton, side: Side): Anchors {
  const { shoulder, elbow, wrist } = arms[side];
  const { hip, knee, ankle, foot } = legs[side];
  return {
    shoulder,
    'upper-arm': interpolatePoints(shoulder, elbow, 0.5),
    arm: interpolatePoints(shoulder, elbow, 0.7),
    elbow,
    forearm: interpolatePoints(elbow, wrist, 0.5),
    thigh: interpolatePoints(hip, knee, 0.55),
    knee,
    leg: interpolatePoints(knee, ankle, 0.2),
    calf: interpolatePoints(knee, ankle, 0.4),
    shin: interpolatePoints(knee, ankle, 0.55),
    ankle,
    heel: transformPoint(foot, { x: -8, y: 12 }),
    foot: transformPoint(foot, { x: 8, y: 9 }),
    sole: transformPoint(foot, { x: 8, y: 16 }),
    toe: transformPoint(foot, { x: 20, y: 12 }),
  };
}

/** Returns the anatomical name of `side`; the back view swaps left and right. */
function getSideName({ view }: Skeleton, side: Side): Side {
  if (view !== 'back') return side;
  return side === 'left' ? 'right' : 'left';
}

function getTrunkAnchors(skeleton: Skeleton): Anchors {
  const { head, face, torso, paired } = ANCHOR_POSITIONS;
  const anchors: Anchors = {};
  const addAnchor = (name: string, frame: Frame, point: Point): void => {
    anchors[name] = transformPoint(frame, point);
    for (const side of paired.includes(name) ? SIDES : []) {
      const x = Math.abs(point.x) * (side === 'left' ? 1 : -1);
      anchors[`${getSideName(skeleton, side)}-${name}`] = transformPoint(frame, { ...point, x });
    }
  };
  for (const [name, point] of Object.entries(head)) addAnchor(name, skeleton.head, point);
  for (const [name, point] of Object.entries(face)) addAnchor(name, skeleton.face, point);
  for (const [name, [front, side]] of Object.entries(torso)) {
    addAnchor(name, skeleton.torso, skeleton.view === 'side' ? side : front);
  }
  return anchors;
}

export function getBodyAnchors(skeleton: Skeleton): Anchors {
  const gestureArm = skeleton.arms[skeleton.gestureSide];
  const sidedEntries = SIDES.flatMap((side) =>
    Object.entries({
      ...getLimbAnchors(skeleton, side),
      ...getHandAnchors(skeleton.arms[side]),
    }).map(([name, point]) => [`${getSideName(skeleton, side)}-${name}`, point] as const),
  );
  return {
    ...getTrunkAnchors(skeleton),
    ...getLimbAnchors(skeleton, skeleton.primarySide),
    ...getHandAnchors(gestureArm),
    ...Object.fromEntries(sidedEntries),
    held: skeleton.held ?? gestureArm.palm,
  };
}
