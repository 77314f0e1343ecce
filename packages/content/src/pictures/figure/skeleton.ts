import { getBearing, getPolarPoint } from '../geometry';
import type { Point } from '../graphic';
import type { Appearance } from './appearance';
import type { ArmSpec, Gesture, LegSpec, Pose, View } from './data';
import { createFrame, transformPoint, type Frame } from './frame';

/** The figure's own side: `right` is at negative x in the front view and nearer in the side view. */
export type Side = 'right' | 'left';

export const SIDES: Side[] = ['left', 'right'];

export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  palm: Point;
  hand: Frame;
  handShape: string;
  isBehindTorso: boolean;
  isOverHead: boolean;
}

interface Leg {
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
const NECK_TO_HEAD_CENTRE = 38;
const WRIST_TO_PALM = 13;
const HEAD_SCALES = { adult: 1.1, child: 1.34 };
const CHILD_TORSO_SCALE = 0.82;
const FRONT_JOINTS = {
  shoulder: { right: { x: -38, y: -90 }, left: { x: 38, y: -90 } },
  hip: { right: { x: -20, y: 2 }, left: { x: 20, y: 2 } },
};
const SIDE_JOINTS = {
  shoulder: { right: { x: -12, y: -90 }, left: { x: 17, y: -91 } },
  hip: { right: { x: -10, y: 2 }, left: { x: 10, y: 2 } },
};
const BUILD_SCALES: Record<string, number> = { thin: 0.8, heavy: 1.22 };
/** Additional spread of the arms that keeps a large abdomen visible. */
const ARM_SPREADS: Record<string, number> = { heavy: 1.35, pregnant: 1.25 };

function getJoints(view: View): typeof FRONT_JOINTS {
  return view === 'side' ? SIDE_JOINTS : FRONT_JOINTS;
}

function buildTrunk(
  { view, lean, tilt }: Pose,
  gestureTilt: number,
  appearance: Appearance,
): Trunk {
  const isChild = appearance.age === 'child';
  const bodyScale = appearance.sex === 'female' ? 0.93 : 1;
  const limbScale = bodyScale * (BUILD_SCALES[appearance.build] ?? 1);
  const torso = createFrame(PELVIS, lean, limbScale, isChild ? CHILD_TORSO_SCALE : 1);
  const headScale = isChild ? HEAD_SCALES.child : HEAD_SCALES.adult;
  const headDegrees = lean + tilt + gestureTilt;
  const neck = transformPoint(torso, NECK_PIVOT);
  const headCentre = getPolarPoint(neck, NECK_TO_HEAD_CENTRE * headScale, headDegrees);
  const head = createFrame(headCentre, headDegrees, headScale, headScale);
  if (view !== 'side') return { view, torso, chest: torso, head, face: head, limbScale };
  const chest = createFrame(
    transformPoint(torso, { x: 6, y: 0 }),
    lean,
    0.7 * limbScale,
    torso.scaleY,
  );
  const face = { ...head, origin: transformPoint(head, { x: 7, y: 0 }), scaleX: 0.9 * headScale };
  return { view, torso, chest, head, face, limbScale };
}

/** Converts a gesture's arm, specified for an upright front view, to pose coordinates. */
function convertGestureArm(spec: ArmSpec, side: Side, trunk: Trunk): ArmSpec {
  const shoulderFrame = getShoulderFrame(side, trunk);
  const { elbowFrame, palmFrame } = {
    head: {
      elbowFrame: { ...trunk.torso, scaleX: trunk.face.scaleX / HEAD_SCALES.adult },
      palmFrame: trunk.face,
    },
    torso: { elbowFrame: trunk.chest, palmFrame: trunk.chest },
    shoulder: { elbowFrame: shoulderFrame, palmFrame: shoulderFrame },
  }[spec.on ?? 'shoulder'];
  return {
    ...spec,
    elbow: transformPoint(elbowFrame, spec.elbow),
    palm: transformPoint(palmFrame, spec.palm),
    angle: spec.angle === undefined ? undefined : spec.angle + palmFrame.degrees,
  };
}

/** Returns the unscaled frame that maps the front view's shoulder onto the actual shoulder. */
function getShoulderFrame(side: Side, { view, torso }: Trunk): Frame {
  const shoulder = transformPoint(torso, getJoints(view).shoulder[side]);
  const { x, y } = FRONT_JOINTS.shoulder[side];
  const origin = transformPoint(createFrame(shoulder, torso.degrees), { x: -x, y: -y });
  return createFrame(origin, torso.degrees);
}

/** Adapts a pose's arm to the body width, unless the hand must stay on a prop. */
function fitPoseArm(pose: Pose, side: Side, widthScale: number): ArmSpec {
  const spec = pose[side];
  if (pose.view === 'side' || pose.props.length > 0) return spec;
  const frame = createFrame(PELVIS, 0, widthScale);
  return {
    ...spec,
    elbow: transformPoint(frame, spec.elbow),
    palm: transformPoint(frame, spec.palm),
  };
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
    isOverHead: spec.on !== undefined,
  };
}

function buildLeg({ knee, ankle, foot }: LegSpec, side: Side, { view, torso }: Trunk): Leg {
  const isMirrored = view !== 'side' && side === 'right';
  const hip = transformPoint(torso, getJoints(view).hip[side]);
  return { hip, knee, ankle, foot: createFrame(ankle, foot, isMirrored ? -1 : 1) };
}

export function buildSkeleton(pose: Pose, gesture: Gesture, appearance: Appearance): Skeleton {
  const trunk = buildTrunk(pose, gesture.tilt, appearance);
  const widthScale = trunk.limbScale * (ARM_SPREADS[appearance.build] ?? 1);
  const resolveArm = (side: Side): Arm => {
    const gestureArm = gesture[side];
    return buildArm(
      gestureArm ? convertGestureArm(gestureArm, side, trunk) : fitPoseArm(pose, side, widthScale),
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
