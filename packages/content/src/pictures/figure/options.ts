import { assertKnownName, getByName } from '../../nameLookup';
import { SKIN_TONES } from '../palette';
import { listFigureArt } from './artLayers';
import { CLOTHING_TONES, HAIR_TONES, SKIN_TINTS } from './colours';
import { GESTURES, POSES } from './data';

export type FigureOptions = Record<string, string>;

export const FIGURE_OPTION_VALUES: Record<string, readonly string[]> = {
  pose: Object.keys(POSES),
  hand: Object.keys(GESTURES),
  face: listFigureArt('faces'),
  crop: ['bust', 'head', 'full'],
  facing: ['right', 'left'],
  age: listFigureArt('ages'),
  sex: ['female', 'male'],
  build: listFigureArt('torsos'),
  skin: Object.keys(SKIN_TONES),
  complexion: [...Object.keys(SKIN_TINTS), ...listFigureArt('complexions')],
  hair: listFigureArt('hair'),
  hairColour: Object.keys(HAIR_TONES),
  beard: ['none', ...listFigureArt('beards')],
  clothes: Object.keys(CLOTHING_TONES),
  sleeves: ['short', 'long'],
  gloves: ['yes', 'no'],
  feet: listFigureArt('feet'),
  wear: ['none', ...listFigureArt('accessories')],
  alsoWear: listFigureArt('accessories'),
};

export function validateOptions(options: FigureOptions): void {
  for (const [name, value] of Object.entries(options)) {
    assertKnownName(name, value, getByName('figure option', name, FIGURE_OPTION_VALUES));
  }
}
