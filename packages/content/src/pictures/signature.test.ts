import { describe, expect, it } from 'vitest';
import { getPictureSignature } from './signature';

describe('getPictureSignature', () => {
  it.each([
    ['heart', 'heart background=pink'],
    ['heart', 'single heart'],
    ['patient', 'patient(skin=dark,sex=male,hair=afro,hairColour=grey,beard=full,clothes=red)'],
    ['patient face=sad sex=male', 'patient(face=sad)'],
    ['hand', 'hand(skin=dark)'],
    ['pill+with(nurse(sex=male))', 'pill+with(nurse)'],
    ['ecg rate=40 rhythm=weak', 'ecg rhythm=weak rate=40'],
    ['liver+pain+up', 'liver+up+pain'],
  ])('is equal for "%s" and "%s"', (first, second) => {
    expect(getPictureSignature(first)).toBe(getPictureSignature(second));
  });

  it.each([
    ['nurse', 'doctor'],
    ['patient(face=sad)', 'patient(face=happy)'],
    ['heart.aorta', 'heart.apex'],
    ['ecg rate=40', 'ecg rate=150'],
    ['pill+with(heart)', 'pill+with(liver)'],
    ['scene first', 'scene second'],
  ])('differs for "%s" and "%s"', (first, second) => {
    expect(getPictureSignature(first)).not.toBe(getPictureSignature(second));
  });
});
