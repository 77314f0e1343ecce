import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { dump } from 'js-yaml';
import { onTestFinished } from 'vitest';

import { type ContentPaths, getContentPaths } from '../contentPaths';
import { writeFileAtomically } from '../fileSystem';
import { hashContent } from '../hashing';
import type { PictureRenderer } from '../media/pictureRenderer';
import type { AudioRenderer } from '../media/renderMedia';
import { TRANSLATION_LANGUAGES } from '../topics/topicSchema';

type Document = Record<string, unknown>;

export interface ContentFixture {
  directory: string;
  paths: ContentPaths;
  writeFile: (relativePath: string, content: string | Buffer) => void;
  /** Returns the YAML text that it wrote. */
  writeTopic: (terms: Document[], overrides?: Document) => string;
}

function createTranslations(list: string): Record<string, string | undefined> {
  const translations = list.split(', ');
  return Object.fromEntries(
    TRANSLATION_LANGUAGES.map((code, index) => [code, translations[index]]),
  );
}

export const TACHYCARDIA = {
  id: 'tachycardia',
  term: 'tachycardia',
  ipa: 'ˌtækɪˈkɑrdiə',
  partOfSpeech: 'noun',
  definition: 'A resting heart rate that is faster than normal.',
  wordParts: ['tachy-'],
  examples: [
    { toPatient: 'Your heart is racing, which we call [tachycardia].' },
    { toColleague: 'Her [tachycardia] settled after fluids; her pulse is now 88.' },
    { inNotes: 'ECG shows sinus [tachycardia] at 128 beats per minute.' },
  ],
  translations: createTranslations(
    'taquicardia, taquicardia, tachycardie, Tachykardie, тахикардия, tachicardia, taşikardi, tachykardia, तेज़ हृदय गति, 빈맥, nhịp tim nhanh, takikardia, تسرع القلب',
  ),
  picture: 'ecg rabbit',
};

export const FEVER = {
  id: 'fever',
  term: 'fever',
  ipa: 'ˈfivər',
  partOfSpeech: 'noun',
  definition: 'A body temperature that is higher than normal.',
  examples: [
    { fromPatient: 'I was burning with [fever] all night.' },
    { toColleague: 'His [fever] reached 39.4, so we sent blood cultures.' },
    { inNotes: 'Three days of [fever] and chills since returning from Ghana.' },
  ],
  translations: createTranslations(
    'fiebre, febre, fièvre, Fieber, лихорадка, febbre, ateş, gorączka, बुखार, 발열, sốt, demam, حمى',
  ),
  picture: 'thermometer',
};

export const fakePictureRenderer: PictureRenderer = {
  composePicture(spec) {
    if (spec === 'unknown') throw new Error('Unknown drawing "unknown"');
    return `<svg>${spec}</svg>`;
  },
  hashPicture: (spec, termId) => hashContent(fakePictureRenderer.composePicture(spec, termId)),
  getPictureSignature: (spec) => spec,
  rasterizePicture: async (svg) => Buffer.from(svg),
};

export const fakeAudioRenderer: AudioRenderer = {
  synthesizeClips: async (pronunciations) => pronunciations.map(() => Buffer.from('synthesized')),
  encodeRecordings: async (inputPaths) => inputPaths.map((inputPath) => fs.readFileSync(inputPath)),
};

export const FAKE_RENDERERS = {
  audioRenderer: fakeAudioRenderer,
  pictureRenderer: fakePictureRenderer,
};

/** Creates a temporary content directory whose topic "vital-signs" has cards. */
export function createContentFixture(cards: Document[] = [TACHYCARDIA, FEVER]): ContentFixture {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'wardspeak-test-'));
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));

  function writeFile(relativePath: string, content: string | Buffer): void {
    writeFileAtomically(path.join(directory, relativePath), content);
  }

  function writeTopic(terms: Document[], overrides: Document = {}): string {
    const topic = {
      id: 'vital-signs',
      order: 1,
      group: 'core',
      roles: ['nurse'],
      exams: ['OET'],
      coverTermId: terms[0]?.id,
      titles: { en: 'Fever', ...FEVER.translations },
      terms,
      ...overrides,
    };
    const text = dump(topic, { noRefs: true, skipInvalid: true });
    writeFile(`topics/${topic.id}.yaml`, text);
    return text;
  }

  writeFile('word-parts.yaml', 'tachy-: fast\n');
  writeTopic(cards);
  return { directory, paths: getContentPaths(directory), writeFile, writeTopic };
}
