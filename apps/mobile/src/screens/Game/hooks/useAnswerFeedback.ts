import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../../context/AppContext';
import { useSetting } from '../../../context/storeHooks';
import { usePronunciation } from '../../../hooks/usePronunciation';
import type { Term } from '../../../types/catalog';

interface AnswerFeedback {
  signalSelection: () => void;
  /** Also pronounces `term`, unless the `autoplayAudio` setting is off. */
  signalCorrect: (term: Term) => void;
  signalIncorrect: () => void;
}

/** The haptic, audio and screen reader feedback that all games share. */
export function useAnswerFeedback(): AnswerFeedback {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const playPronunciation = usePronunciation();
  const isAutoplayEnabled = useSetting('autoplayAudio');

  return {
    signalSelection: () => haptics.playFeedback('selection'),
    signalCorrect: (term) => {
      haptics.playFeedback('success');
      AccessibilityInfo.announceForAccessibility(t('game.correct'));
      if (isAutoplayEnabled) playPronunciation(term);
    },
    signalIncorrect: () => {
      haptics.playFeedback('error');
      AccessibilityInfo.announceForAccessibility(t('game.incorrect'));
    },
  };
}
