import { getByName } from '../../nameLookup';
import { SKIN_TONES } from '../palette';
import { createSeed, selectBySeed } from '../seed';
import { getLayer } from './artLayers';
import { CLOTHING_TONES, getSkinTone, HAIR_TONES, SKIN_TINTS, type Tones } from './colours';
import type { Role } from './data';
import type { FigureOptions } from './options';

/** Every property of a figure that is independent of its pose. */
export interface Appearance {
  role: Role;
  age: string;
  sex: string;
  build: string;
  face: string;
  hair: string;
  outfit: string;
  feet: string;
  beards: string[];
  complexions: string[];
  accessories: string[];
  hasBlush: boolean;
  hasLegAccessory: boolean;
  hasLongSleeves: boolean;
  hasGloves: boolean;
  tones: Required<Tones>;
}

const DEFAULT_HAIR_STYLES: Record<string, string[]> = {
  'female child': ['pigtails', 'ponytail'],
  'female adult': ['bob', 'long', 'bun', 'ponytail', 'afro', 'headscarf', 'bob', 'long', 'bun'],
  'female older': ['bun', 'bob'],
  'male child': ['short', 'curly'],
  'male adult': ['short', 'side-parting', 'buzz', 'curly'],
  'male older': ['balding', 'side-parting'],
};

const FEMALE_HAIR_STYLES = ['afro', 'bob', 'long', 'bun', 'ponytail', 'pigtails', 'headscarf'];
const MALE_HAIR_STYLES = ['balding', 'turban'];
const DEFAULT_BEARDS = ['none', 'none', 'none', 'none', 'full'];

/** Selects an entry of `values` by hashing `seed` with `trait`, so traits vary independently. */
function selectTrait(seed: number, trait: string, values: readonly string[]): string {
  return selectBySeed(values, createSeed(`${seed} ${trait}`));
}

function listHairColours(age: string, skin: string, hair: string): string[] {
  if (age === 'older') return ['grey'];
  if (skin === 'dark') return ['black'];
  if (skin === 'medium' || hair === 'afro') return ['black', 'brown'];
  return ['black', 'brown', 'ginger', 'blond'];
}

function inferSex({ build, hair = '', beard = 'none' }: FigureOptions): string | undefined {
  if (build === 'pregnant') return 'female';
  if (beard !== 'none' || MALE_HAIR_STYLES.includes(hair)) return 'male';
  return FEMALE_HAIR_STYLES.includes(hair) ? 'female' : undefined;
}

function listAccessories(role: Role, { wear, alsoWear }: FigureOptions): string[] {
  const names = wear === 'none' ? [alsoWear] : [...role.wear, wear, alsoWear];
  return [...new Set(names)].filter((name) => name !== undefined);
}

export function resolveAppearance(role: Role, options: FigureOptions, seed: number): Appearance {
  const resolveTrait = (trait: string, values: readonly string[]): string =>
    options[trait] ?? selectTrait(seed, trait, values);
  const { age = 'adult', build = 'average', complexion } = options;

  const impliedSex = inferSex(options) ?? role.sex;
  const sex = resolveTrait('sex', impliedSex ? [impliedSex] : ['female', 'male']);
  const skin = resolveTrait('skin', Object.keys(SKIN_TONES));
  const accessories = listAccessories(role, options);
  const hasAccessoryOn = (layerId: string): boolean =>
    getLayer('accessories', accessories, layerId) !== '';
  const hairStyles = getByName('sex and age', `${sex} ${age}`, DEFAULT_HAIR_STYLES).filter(
    (style) => style !== 'headscarf' || !hasAccessoryOn('head'),
  );
  const hair = resolveTrait('hair', role.hair ? [role.hair] : hairStyles);
  const hairColour = resolveTrait('hairColour', listHairColours(age, skin, hair));

  // A beard would obscure a complexion or an accessory on the face.
  const allowsBeard = sex === 'male' && age !== 'child' && !complexion && !hasAccessoryOn('face');
  const beardStyle = resolveTrait('beard', allowsBeard ? DEFAULT_BEARDS : ['none']);
  const outfit = selectTrait(seed, 'outfit', Object.keys(role.outfits));
  const exposesArm = hasAccessoryOn('upper-arm') || hasAccessoryOn('forearm');
  const sleeves = hair === 'headscarf' ? 'long' : getByName('outfit', outfit, role.outfits);

  return {
    role,
    age,
    sex,
    build,
    hair,
    accessories,
    face: options.face ?? role.face,
    feet: options.feet ?? role.feet,
    outfit,
    beards: beardStyle === 'none' ? [] : [beardStyle],
    complexions: complexion && !(complexion in SKIN_TINTS) ? [complexion] : [],
    hasBlush: !complexion,
    hasLegAccessory: hasAccessoryOn('shin'),
    hasLongSleeves: resolveTrait('sleeves', [exposesArm ? 'short' : sleeves]) === 'long',
    hasGloves: options.gloves ? options.gloves === 'yes' : role.gloves,
    tones: {
      skin: getSkinTone(skin, complexion),
      hair: getByName('hairColour', hairColour, HAIR_TONES),
      top: getByName('clothes', resolveTrait('clothes', role.colours), CLOTHING_TONES),
    },
  };
}
