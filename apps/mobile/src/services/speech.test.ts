import * as ExpoSpeech from 'expo-speech';

import { createSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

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
