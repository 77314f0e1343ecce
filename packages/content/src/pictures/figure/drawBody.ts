import type { Appearance } from './appearance';
import { getLayer } from './artLayers';
import { applyTones } from './colours';
import type { Pose } from './data';
import { drawArm, drawLegs } from './drawLimbs';
import { createFrame, transformMarkup } from './frame';
import type { Skeleton } from './skeleton';

function drawHead({ view, head, face }: Skeleton, appearance: Appearance): string {
  const { hair, beards, accessories } = appearance;
  const skull = getLayer('heads', 'head', view === 'side' ? 'side' : 'front');
  if (view === 'back') return transformMarkup(head, skull + getLayer('hair', hair, 'rear'));
  return [
    transformMarkup(head, skull),
    transformMarkup(face, getLayer('ages', appearance.age, 'face')),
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
        getLayer('accessories', accessories, 'face'),
    ),
    transformMarkup(head, getLayer('accessories', accessories, 'head')),
  ].join('');
}

function drawTorso({ view, torso, chest }: Skeleton, appearance: Appearance): string {
  const { build, outfit, accessories } = appearance;
  const silhouette = transformMarkup(torso, getLayer('torsos', build, view));
  if (view === 'back') return silhouette;
  return [
    silhouette,
    transformMarkup(chest, getLayer('outfits', outfit, 'front')),
    transformMarkup(torso, getLayer('torsos', build, `${view}-contour`)),
    transformMarkup(chest, getLayer('accessories', accessories, 'torso')),
  ].join('');
}

/** Draws the whole figure and the props of `pose`, back to front. */
export function drawBody(skeleton: Skeleton, pose: Pose, appearance: Appearance): string {
  const drawProps = (layerId: string) =>
    transformMarkup(createFrame(pose.propOffset), getLayer('props', pose.props, layerId));
  const leftArm = drawArm(skeleton, 'left', appearance);
  const { isBehindTorso } = skeleton.arms.left;
  const layers = [
    drawProps('back'),
    transformMarkup(skeleton.head, getLayer('hair', appearance.hair, 'back')),
    isBehindTorso ? leftArm : '',
    pose.legsCovered ? '' : drawLegs(skeleton, appearance),
    drawTorso(skeleton, appearance),
    drawProps('middle'),
    drawHead(skeleton, appearance),
    isBehindTorso ? '' : leftArm,
    drawArm(skeleton, 'right', appearance),
    transformMarkup(skeleton.chest, getLayer('accessories', appearance.accessories, 'over-arms')),
    drawProps('front'),
  ];
  return applyTones(layers.join(''), appearance.tones);
}
