import { getPolarPoint } from '../geometry';
import type { Point } from '../graphic';
import type { Appearance } from './appearance';
import type { ArmSpec, Gesture, LegSpec, Pose, View } from './data';
import { createFrame, getBearing, transformPoint, type Frame } from './frame';

/** The figure's own side: `right` is at negative x in the front view and nearer in the side view. */
export type Side = 'right' | 'left';

export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  palm: Point;
  hand: Frame;
  handShape: string;
  isBehindTorso: boolean;
}

export interface Leg {
  hip: Point;
  knee: Point;
  ankle: Point;
  foot: Frame;
}

interface Trunk {
  view: View;
  torso: Frame;
  /** The front surface of the torso, which is offset and foreshortened in the side view. */
  chest: Frame;
  head: Frame;
  face: Frame;
  limbScale: number;
}

export interface Skeleton extends Trunk {
  arms: Record<Side, Arm>;
  legs: Record<Side, Leg>;
  /** The side that receives limb accessories and the anchors without a side prefix. */
  primarySide: Side;
  /** The side whose hand performs the gesture; it receives the hand anchors. */
  gestureSide: Side;
  held?: Point;
}

const PELVIS = { x: 0, y: 0 };
const NECK_PIVOT = { x: 0, y: -120 };
const NECK_TO_HEAD_CENTRE = 41;
const WRIST_TO_PALM = 13;
const CHILD_HEAD_SCALE = 1.22;
const FRONT_JOINTS = {
  shoulder: { right: { x: -38, y: -90 }, left: { x: 38, y: -90 } },
  hip: { right: { x: -20, y: 2 }, left: { x: 20, y: 2 } },
};
const SIDE_JOINTS = {
  shoulder: { right: { x: -12, y: -90 }, left: { x: 17, y: -91 } },
  hip: { right: { x: -10, y: 2 }, left: { x: 10, y: 2 } },
};
const BUILD_SCALES: Record<string, number> = { thin: 0.8, heavy: 1.2 };

function getJoints(view: View) {
  return view === 'side' ? SIDE_JOINTS : FRONT_JOINTS;
}

function buildTrunk(
  { view, lean, tilt }: Pose,
  gestureTilt: number,
  appearance: Appearance,
): Trunk {
  const isChild = appearance.age === 'child';
  const bodyScale = isChild ? 0.88 : appearance.sex === 'female' ? 0.93 : 1;
  const limbScale = bodyScale * (BUILD_SCALES[appearance.build] ?? 1);
  const torso = createFrame(PELVIS, lean, limbScale);
  const headScale = isChild ? CHILD_HEAD_SCALE : 1;
  const headDegrees = lean + tilt + gestureTilt;
  const neck = transformPoint(torso, NECK_PIVOT);
  const headCentre = getPolarPoint(neck, NECK_TO_HEAD_CENTRE, headDegrees);
  const head = createFrame(headCentre, headDegrees, headScale, headScale);
  if (view !== 'side') return { view, torso, chest: torso, head, face: head, limbScale };
  const chest = createFrame(transformPoint(torso, { x: 6, y: 0 }), lean, 0.7 * limbScale);
  const face = { ...head, origin: transformPoint(head, { x: 7, y: 0 }), scaleX: 0.9 * headScale };
  return { view, torso, chest, head, face, limbScale };
}

/** Converts a gesture's arm, specified for an upright front view, to pose coordinates. */
function convertGestureArm(spec: ArmSpec, side: Side, trunk: Trunk): ArmSpec {
  const shoulderFrame = getShoulderFrame(side, trunk);
  const palmFrame = spec.on ? { head: trunk.head, torso: trunk.chest }[spec.on] : shoulderFrame;
  return {
    ...spec,
    elbow: transformPoint(shoulderFrame, spec.elbow),
    palm: transformPoint(palmFrame, spec.palm),
    angle: spec.angle === undefined ? undefined : spec.angle + palmFrame.degrees,
  };
}

/** Returns the unscaled frame that maps the front view's shoulder onto the actual shoulder. */
function getShoulderFrame(side: Side, { view, torso }: Trunk): Frame {
  const offsetX = getJoints(view).shoulder[side].x - FRONT_JOINTS.shoulder[side].x / torso.scaleX;
  return createFrame(transformPoint(torso, { x: offsetX, y: 0 }), torso.degrees);
}

function buildArm(spec: ArmSpec, side: Side, trunk: Trunk): Arm {
  const { elbow, palm, scale } = spec;
  const degrees = spec.angle ?? getBearing(elbow, palm);
  const wrist = getPolarPoint(palm, -WRIST_TO_PALM * scale, degrees);
  const isMirrored = (side === 'left') !== spec.flip;
  return {
    shoulder: transformPoint(trunk.torso, getJoints(trunk.view).shoulder[side]),
    elbow,
    wrist,
    palm,
    hand: createFrame(wrist, degrees, isMirrored ? -scale : scale, scale),
    handShape: spec.shape,
    isBehindTorso: trunk.view === 'side' && side === 'left' && !spec.on,
  };
}

function buildLeg({ knee, ankle, foot }: LegSpec, side: Side, { view, torso }: Trunk): Leg {
  const isMirrored = view !== 'side' && side === 'right';
  const hip = transformPoint(torso, getJoints(view).hip[side]);
  return { hip, knee, ankle, foot: createFrame(ankle, foot, isMirrored ? -1 : 1) };
}

export function buildSkeleton(pose: Pose, gesture: Gesture, appearance: Appearance): Skeleton {
  const trunk = buildTrunk(pose, gesture.tilt, appearance);
  const resolveArm = (side: Side) => {
    const gestureArm = gesture[side];
    return buildArm(
      gestureArm ? convertGestureArm(gestureArm, side, trunk) : pose[side],
      side,
      trunk,
    );
  };
  const arms = { right: resolveArm('right'), left: resolveArm('left') };
  const primarySide = pose.view === 'side' ? 'right' : 'left';
  return {
    ...trunk,
    arms,
    legs: {
      right: buildLeg(pose.rightLeg, 'right', trunk),
      left: buildLeg(pose.leftLeg, 'left', trunk),
    },
    primarySide,
    gestureSide: gesture.left ? 'left' : gesture.right ? 'right' : primarySide,
    held: gesture.held && transformPoint(getShoulderFrame('left', trunk), gesture.held),
  };
}
