import { createRequire } from 'node:module';
import { parseArtFile, type ArtFile } from '../artFiles';
import { memoize } from '../memoize';
import { getByName } from '../../nameLookup';
import { createSvgDocument } from '../svg/markup';

interface Icon {
  body: string;
  width?: number;
  height?: number;
}

const ICON_SIZE = 32;
const SKIN_TONE_SUFFIXES: Record<string, string> = {
  light: '-light',
  medium: '-medium-light',
  dark: '-medium',
};
const EXCLUDED_NAMES = /^(hospital|anatomical-heart)$|^(wo)?man-|^person-/;
/** In these categories only the matching names are props: hands and symbols, not people or faces. */
const INCLUDED_NAMES_BY_CATEGORY: Record<string, RegExp> = {
  'People & Body':
    /^(?!.*-(light|medium|dark)$).*(hand|thumbs|fingers|fist|index|biceps|footprints|mechanical|nail)/,
  'Smileys & Emotion':
    /^(?!.*(face|cat)).*(heart|bubble|balloon|symbol|bomb|collision|dashing|dizzy|ghost|hole|hundred|letter|poo|robot|crossbones|droplets|zzz)/,
};

const require = createRequire(import.meta.url);

function loadIcons(): Record<string, Icon> {
  const iconSet: {
    icons: Record<string, Icon>;
  } = require('@iconify-json/fluent-emoji-flat/icons.json');
  return iconSet.icons;
}

export const listPropNames = memoize((): string[] => {
  const metadata: {
    categories: Record<string, string[]>;
  } = require('@iconify-json/fluent-emoji-flat/metadata.json');
  return Object.entries(metadata.categories)
    .flatMap(([category, names]) =>
      names.filter((name) => INCLUDED_NAMES_BY_CATEGORY[category]?.test(name) ?? true),
    )
    .filter((name) => !EXCLUDED_NAMES.test(name));
});

/** Loads a Fluent Emoji icon, in its variant for `skinToneName` when it has one. */
export const loadProp = memoize((name: string, skinToneName: string): ArtFile => {
  const icons = loadIcons();
  const icon = icons[name + SKIN_TONE_SUFFIXES[skinToneName]] ?? getByName('prop', name, icons);
  return parseArtFile(
    createSvgDocument(icon.width ?? ICON_SIZE, icon.height ?? ICON_SIZE, icon.body),
  );
});
