import fs from 'node:fs';
import path from 'node:path';

import { AUDIO_SETTINGS } from '../audio/audioSettings';
import { parseIpa, type Syllable } from '../audio/parseIpa';
import { listDirectory } from '../fileSystem';
import { hashContent } from '../hashing';
import type { Card } from '../topics/topicSchema';
import { getMediaFileName, type MediaKind } from './mediaFiles';
import type { PictureRenderer } from './pictureRenderer';

interface CustomSource {
  fileName: string;
  customPath: string;
}

export type AudioSource = CustomSource | { fileName: string; words: Syllable[][] };
export type PictureSource = CustomSource | { fileName: string; composeSvg: () => string };

export const CUSTOM_EXTENSIONS: Record<MediaKind, string[]> = {
  audio: ['.wav', '.mp3', '.m4a', '.flac', '.ogg'],
  pictures: ['.png', '.jpg', '.jpeg', '.webp', '.svg'],
};

function findCustomSource(
  customDirectory: string,
  termId: string,
  kind: MediaKind,
): CustomSource | undefined {
  const [customName, ...otherNames] = listDirectory(customDirectory).filter((fileName) => {
    const { name, ext } = path.parse(fileName);
    return name === termId && CUSTOM_EXTENSIONS[kind].includes(ext.toLowerCase());
  });
  if (!customName) return undefined;
  if (otherNames.length > 0) {
    throw new Error(`custom/ has both ${customName} and ${otherNames.join(', ')}; keep one`);
  }
  const customPath = path.join(customDirectory, customName);
  return {
    fileName: getMediaFileName(termId, kind, hashContent(fs.readFileSync(customPath))),
    customPath,
  };
}

export function getAudioSource(card: Card, customDirectory: string): AudioSource {
  return (
    findCustomSource(customDirectory, card.id, 'audio') ?? {
      fileName: getMediaFileName(
        card.id,
        'audio',
        hashContent(JSON.stringify([card.ipa, AUDIO_SETTINGS])),
      ),
      words: parseIpa(card.ipa),
    }
  );
}

export function getPictureSource(
  card: Card,
  customDirectory: string,
  renderer: PictureRenderer,
): PictureSource {
  const customSource = findCustomSource(customDirectory, card.id, 'pictures');
  if (customSource) return customSource;
  const { id, picture } = card;
  if (!picture) throw new Error('picture is missing');
  return {
    fileName: getMediaFileName(id, 'pictures', renderer.hashPicture(picture, id)),
    composeSvg: () => renderer.composePicture(picture, id),
  };
}
