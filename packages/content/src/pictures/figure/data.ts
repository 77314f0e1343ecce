import path from 'node:path';
import { DEFAULT_SCHEMA } from 'js-yaml';
import { z } from 'zod';
import { loadYamlFile } from '../../yamlFiles';
import { FIGURE_DIRECTORY } from './artLayers';
import { mirrorPoint } from './frame';

const VIEWS = ['front', 'side', 'back'] as const;

const pointSchema = z.tuple([z.number(), z.number()]).transform(([x, y]) => ({ x, y }));
const mirrorSchema = z.literal('mirror');
const namesSchema = z.array(z.string());

const armSchema = z.strictObject({
  elbow: pointSchema,
  palm: pointSchema,
  on: z.enum(['head', 'torso']).optional(),
  shape: z.string().default('relaxed'),
  angle: z.number().optional(),
  flip: z.boolean().default(false),
  scale: z.number().positive().default(1),
});

const legSchema = z.strictObject({
  knee: pointSchema,
  ankle: pointSchema,
  foot: z.number().default(0),
});

function mirrorArm(arm: ArmSpec): ArmSpec {
  const angle = arm.angle === undefined ? undefined : -arm.angle;
  return { ...arm, elbow: mirrorPoint(arm.elbow), palm: mirrorPoint(arm.palm), angle };
}

function mirrorLeg({ knee, ankle, foot }: LegSpec): LegSpec {
  return { knee: mirrorPoint(knee), ankle: mirrorPoint(ankle), foot: -foot };
}

const poseSchema = z
  .strictObject({
    view: z.enum(VIEWS).default('side'),
    lean: z.number().default(0),
    tilt: z.number().default(0),
    right: armSchema,
    left: armSchema.or(mirrorSchema),
    rightLeg: legSchema,
    leftLeg: legSchema.or(mirrorSchema),
    face: z.string().optional(),
    legsCovered: z.boolean().default(false),
    props: namesSchema.default([]),
    propOffset: pointSchema.default({ x: 0, y: 0 }),
  })
  .transform(({ left, leftLeg, ...pose }) => ({
    ...pose,
    left: left === 'mirror' ? mirrorArm(pose.right) : left,
    leftLeg: leftLeg === 'mirror' ? mirrorLeg(pose.rightLeg) : leftLeg,
  }));

const gestureSchema = z
  .strictObject({
    pose: z.string().optional(),
    defaultFor: namesSchema.default([]),
    overridesPose: z.boolean().default(false),
    props: namesSchema.default([]),
    tilt: z.number().default(0),
    right: armSchema.optional(),
    left: armSchema.or(mirrorSchema).optional(),
    held: pointSchema.optional(),
  })
  .transform(({ left, ...gesture }) => ({
    ...gesture,
    left: left === 'mirror' ? gesture.right && mirrorArm(gesture.right) : left,
  }));

const roleSchema = z.strictObject({
  outfits: z.record(z.string(), z.enum(['short', 'long'])),
  colours: namesSchema.min(1),
  trousers: z.enum(['dark', 'top', 'none']).default('dark'),
  shorts: z.boolean().default(false),
  hem: z.number().min(0).max(1).default(0),
  feet: z.string().default('shoe'),
  gloves: z.boolean().default(false),
  wear: namesSchema.default([]),
  face: z.string().default('smile'),
  hair: z.string().optional(),
  sex: z.enum(['female', 'male']).optional(),
});

const anchorsSchema = z.strictObject({
  paired: namesSchema,
  head: z.record(z.string(), pointSchema),
  face: z.record(z.string(), pointSchema),
  torso: z.record(z.string(), z.tuple([pointSchema, pointSchema])),
});

export type View = (typeof VIEWS)[number];
export type ArmSpec = z.infer<typeof armSchema>;
export type LegSpec = z.infer<typeof legSchema>;
export type Pose = z.infer<typeof poseSchema>;
export type Gesture = z.infer<typeof gestureSchema>;
export type Role = z.infer<typeof roleSchema>;

function loadDataFile<Data>(fileName: string, schema: z.ZodType<Data>): Data {
  return loadYamlFile(path.join(FIGURE_DIRECTORY, fileName), schema, DEFAULT_SCHEMA);
}

export const POSES = loadDataFile('poses.yaml', z.record(z.string(), poseSchema));
export const GESTURES = loadDataFile('gestures.yaml', z.record(z.string(), gestureSchema));
export const ROLES = loadDataFile('roles.yaml', z.record(z.string(), roleSchema));
export const ANCHOR_POSITIONS = loadDataFile('anchors.yaml', anchorsSchema);
