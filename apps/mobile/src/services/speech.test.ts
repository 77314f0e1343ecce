import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeech } from './speech';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [
    { identifier: 'en-us-x-tpf-local', language: 'en-US' },
    { identifier: 'en-au-x-aua-network', language: 'en-AU' },
    { identifier: 'en-au-x-aua-local', language: 'en-AU' },
  ],
}));

test.each(['onDone', 'onStopped'] as const)(
  'an utterance in the given accent ends with %s',
  async (callbackName) => {
    jest.mocked(ExpoSpeech.speak).mockImplementation((_, options) => options?.[callbackName]?.());

    await createSpeech().speakText('Check the pulse.', 'en-AU');

    expect(ExpoSpeech.speak).toHaveBeenCalledWith(
      'Check the pulse.',
      expect.objectContaining({ language: 'en-AU' }),
    );
  },
);

test('an error of the speech engine rejects', async () => {
  jest
    .mocked(ExpoSpeech.speak)
    .mockImplementation((_, options) => options?.onError?.(new Error('No voice')));

  await expect(createSpeech().speakText('Check the pulse.', 'en-GB')).rejects.toThrow('No voice');
});

async function getSpeechOptions(locale: string): Promise<ExpoSpeech.SpeechOptions | undefined> {
  jest.mocked(ExpoSpeech.speak).mockImplementation((_, options) => options?.onDone?.());
  await createSpeech().speakText('Check the pulse.', locale);
  return jest.mocked(ExpoSpeech.speak).mock.lastCall?.[1];
}

test('only Android selects an offline voice for the accent', async () => {
  const options = await getSpeechOptions('en-AU');

  expect(options?.voice).toBe(Platform.OS === 'android' ? 'en-au-x-aua-local' : undefined);
});

test('speech does not share the audio session of the clips', async () => {
  expect(await getSpeechOptions('en-GB')).toMatchObject({ useApplicationAudioSession: false });
});

test('stopping during the voice lookup cancels the utterance', async () => {
  const speech = createSpeech();

  const utterance = speech.speakText('Check the pulse.', 'en-GB');
  speech.stopSpeaking();
  await utterance;

  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});
