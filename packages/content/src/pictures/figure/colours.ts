import { getByName } from '../../nameLookup';
import {
  COLOURS,
  getShadeColour,
  mixColours,
  replaceColours,
  SKIN_TONES,
  WHITE,
  type Tone,
} from '../palette';

/** Placeholder colours in the figure's SVG files; `applyTones` substitutes them. */
export const PLACEHOLDERS = {
  skin: SKIN_TONES.light,
  hair: { base: '#5B3A2E', shade: '#452A22', highlight: '#7A5040' },
  top: { base: '#00B8A9', shade: '#009688', highlight: '#80DCD4' },
} as const;

export const TROUSERS_TONE: Tone = { base: '#4A5290', shade: '#3A4073' };
export const GLOVE_TONE: Tone = { base: COLOURS.blue.highlight, shade: '#7189F5' };

export const HAIR_TONES: Record<string, Tone> = {
  black: { base: '#33283F', shade: '#231B2E', highlight: '#524463' },
  brown: PLACEHOLDERS.hair,
  ginger: { base: '#CF6634', shade: '#A04820', highlight: '#EB8C55' },
  blond: { base: '#E8B04E', shade: '#B57E2B', highlight: '#F8D384' },
  grey: { base: '#B4B8CC', shade: '#83889F', highlight: '#DDE0EC' },
};

export const CLOTHING_TONES: Record<string, Tone> = {
  ...COLOURS,
  navy: { base: '#414C9B', shade: '#303878', highlight: '#7C88D6' },
  white: { base: WHITE, shade: getShadeColour(WHITE), highlight: COLOURS.steel.highlight },
};

export const SKIN_TINTS: Record<string, Tone & { ratio: number }> = {
  pale: { base: '#F6F5F7', shade: '#D3D2DE', ratio: 0.62 },
  yellow: { base: '#FADC3C', shade: '#E0B520', ratio: 0.75 },
  green: { base: '#A9DE86', shade: '#7FBF62', ratio: 0.7 },
  grey: { base: '#BCC2D2', shade: '#979EB5', ratio: 0.75 },
  blue: { base: '#A9C2F7', shade: '#829FE3', ratio: 0.7 },
};

export function getSkinTone(skin: string, complexion = ''): Tone {
  const tone = getByName<Tone>('skin', skin, SKIN_TONES);
  const tint = SKIN_TINTS[complexion];
  if (!tint) return tone;
  return {
    base: mixColours(tone.base, tint.base, tint.ratio),
    shade: mixColours(tone.shade, tint.shade, tint.ratio),
  };
}

export type Tones = Partial<Record<keyof typeof PLACEHOLDERS, Tone>>;

export function applyTones(markup: string, tones: Tones): string {
  const replacements = new Map<string | undefined, string | undefined>();
  for (const [name, tone] of Object.entries(tones)) {
    const placeholder = getByName<Tone>('placeholder', name, PLACEHOLDERS);
    for (const key of ['base', 'shade', 'highlight'] as const) {
      replacements.set(placeholder[key], tone[key]);
    }
  }
  return replaceColours(markup, (colour) => replacements.get(colour) ?? colour);
}
