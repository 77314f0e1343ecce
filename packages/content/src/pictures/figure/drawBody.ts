import type { Appearance } from './appearance';
import { getLayer } from './artLayers';
import { applyTones } from './colours';
import type { Gesture, Pose } from './data';
import { drawArm, drawForearm, drawHem, drawLegs } from './drawLimbs';
import { createFrame, transformMarkup } from './frame';
import { SIDES, type Side, type Skeleton } from './skeleton';

function drawHead({ view, head, face }: Skeleton, appearance: Appearance): string {
  const { hair, beards, accessories } = appearance;
  const skull = getLayer('heads', 'head', view === 'side' ? 'side' : 'front');
  if (view === 'back') return transformMarkup(head, skull + getLayer('hair', hair, 'rear'));
  return [
    transformMarkup(head, skull),
    transformMarkup(face, getLayer('ages', appearance.age, 'face')),
    appearance.hasBlush ? transformMarkup(face, getLayer('ages', appearance.age, 'blush')) : '',
    transformMarkup(head, getLayer('beards', beards, 'head')),
    transformMarkup(
      face,
      getLayer('beards', beards, 'face') +
        getLayer('complexions', appearance.complexions, 'face') +
        getLayer('faces', appearance.face, 'face'),
    ),
    transformMarkup(head, getLayer('hair', hair, 'front')),
    transformMarkup(
      face,
      getLayer('faces', appearance.face, 'over-hair') +
        getLayer('complexions', appearance.complexions, 'over-hair') +
        getLayer('accessories', accessories, 'face'),
    ),
    transformMarkup(head, getLayer('accessories', accessories, 'head')),
  ].join('');
}

function drawTorso(skeleton: Skeleton, appearance: Appearance, hemRatio: number): string {
  const { view, torso, chest } = skeleton;
  const { build, outfit, accessories } = appearance;
  const hem = hemRatio > 0 ? drawHem(skeleton, hemRatio) : '';
  const silhouette = transformMarkup(torso, getLayer('torsos', build, view)) + hem;
  if (view === 'back') return silhouette;
  return [
    silhouette,
    transformMarkup(chest, getLayer('outfits', outfit, 'front')),
    transformMarkup(torso, getLayer('torsos', build, `${view}-contour`)),
    transformMarkup(chest, getLayer('accessories', accessories, 'torso')),
  ].join('');
}

/** Draws the whole figure and the props of `pose` and `gesture`, back to front. */
export function drawBody(
  skeleton: Skeleton,
  pose: Pose,
  gesture: Gesture,
  appearance: Appearance,
): string {
  const drawProps = (layerId: string): string =>
    transformMarkup(createFrame(pose.propOffset), getLayer('props', pose.props, layerId));
  const drawSides = (sides: Side[], draw: typeof drawArm): string =>
    sides.map((side) => draw(skeleton, side, appearance)).join('');
  const { arms } = skeleton;
  const rearSides = SIDES.filter((side) => arms[side].isBehindTorso);
  const frontSides = SIDES.filter((side) => !arms[side].isBehindTorso);
  const underHeadSides = frontSides.filter((side) => !arms[side].isOverHead);
  const overHeadSides = frontSides.filter((side) => arms[side].isOverHead);
  const layers = [
    drawProps('back'),
    transformMarkup(skeleton.head, getLayer('hair', appearance.hair, 'back')),
    drawSides(rearSides, drawArm),
    drawSides(rearSides, drawForearm),
    pose.legsCovered ? '' : drawLegs(skeleton, appearance),
    drawTorso(skeleton, appearance, pose.legsCovered ? 0 : appearance.role.hem),
    drawProps('middle'),
    drawSides(frontSides, drawArm),
    drawSides(underHeadSides, drawForearm),
    drawHead(skeleton, appearance),
    transformMarkup(skeleton.chest, getLayer('props', gesture.props, 'held')),
    drawSides(overHeadSides, drawForearm),
    transformMarkup(skeleton.chest, getLayer('accessories', appearance.accessories, 'over-arms')),
    drawProps('front'),
  ];
  return applyTones(layers.join(''), appearance.tones);
}
