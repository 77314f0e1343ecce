import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { PACKAGE_DIRECTORY } from '../contentPaths';
import { composePicture } from './composePicture';
import { KIT_SECTIONS } from './contactSheet/cells';
import { listModifierNames } from './items/modifiers';
import { BACKGROUNDS } from './palette';
import { TEMPLATES } from './templates';

const TERM_IDS = Array.from({ length: 30 }, (_, index) => `term-${index}`);

function listMatches(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

function listBackgroundColours(spec: string): (string | undefined)[] {
  return TERM_IDS.map((termId) => listMatches(composePicture(spec, termId), /#[0-9A-F]{6}/)[0]);
}

describe('composePicture', () => {
  it('is deterministic', () => {
    const spec = 'talk nurse doctor heart+inflamed';
    expect(composePicture(spec, 'handover')).toBe(composePicture(spec, 'handover'));
  });

  it('varies the background with termId', () => {
    expect(new Set(listBackgroundColours('heart')).size).toBe(Object.keys(BACKGROUNDS).length);
  });

  it('does not select a background similar to the subject', () => {
    expect(listBackgroundColours('stomach')).not.toContain(BACKGROUNDS.pink?.base);
  });

  it('applies trailing options to the first figure', () => {
    expect(composePicture('say nurse heart face=sad', 'term')).toBe(
      composePicture('say nurse(face=sad) heart', 'term'),
    );
  });

  it.each([
    ['tlak nurse doctor', 'Unknown template or drawing "tlak"'],
    ['timelin heart', 'Did you mean "timeline"?'],
    ['patient stomack', 'Did you mean "stomach"?'],
    ['heart.aotra', 'Did you mean "aorta"?'],
    ['liver+inflammed', 'Did you mean "inflamed"?'],
    ['ecg rythm=af', 'Did you mean "rhythm"?'],
    ['graph shape=suden', 'Did you mean "sudden"?'],
    ['patient(face=woried)', 'Did you mean "worried"?'],
    ['pill(cont=2)', 'Did you mean "count"?'],
    ['heart background=blu', 'Did you mean "blue"?'],
    ['scene undefined-scene', 'Unknown scene "undefined-scene"'],
    ['ecg rate=900', 'must be an integer from 20 to 220'],
    ['talk nurse', 'got 1'],
    ['grid heart liver pick=3', 'exceeds the item count of 2'],
    ['', 'The picture spec is empty'],
  ])('rejects "%s"', (spec, expectedMessage) => {
    expect(() => composePicture(spec, 'term')).toThrow(expectedMessage);
  });
});

describe.each(['templates', 'modifiers'].flatMap((name) => KIT_SECTIONS[name]?.() ?? []))(
  '%s',
  (spec) => {
    it('has unique ids that resolve every reference', () => {
      const svg = composePicture(spec, 'term');
      const ids = listMatches(svg, /(?<= id=")[^"]+/g);
      const references = listMatches(svg, /(?<=url\(#|href="#)[^")]+/g);
      expect([...new Set([...ids, ...references])]).toEqual(ids);
    });

    it('has only finite coordinates', () => {
      expect(composePicture(spec, 'term')).not.toMatch(/NaN|Infinity|undefined/);
    });
  },
);

describe('docs/pictures.md', () => {
  const page = readFileSync(path.join(PACKAGE_DIRECTORY, '../../docs/pictures.md'), 'utf8');

  it('documents every template and modifier', () => {
    const names = [...Object.keys(TEMPLATES), ...listModifierNames()];
    expect(names.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
  });

  it.each(listMatches(page, /(?<=\| `)[^`]+(?=` +\|$)/gm))('has the valid example %s', (spec) => {
    expect(composePicture(spec, 'term')).toContain('viewBox="0 0 320 240"');
  });
});
