import { useState } from 'react';

import { useLearnerStore, useSetting } from '../../../context/storeHooks';
import { type CardFront, selectCardFront } from '../../../domain/session/cardFront';
import { useTermMedia } from '../../../hooks/useTermMedia';
import type { Term } from '../../../types/catalog';

/** Selects the front of a quiz. A clip that arrives after the card appears does not change it. */
export function useCardFront(term: Term, isListeningEnabled: boolean): CardFront {
  const cardStyle = useSetting('cardStyle');
  const storedCard = useLearnerStore((state) => state.learner.cards.get(term.id));
  const { uri } = useTermMedia(term, 'audio');
  const [{ card, hasClip }] = useState({ card: storedCard, hasClip: uri !== undefined });

  if (!card) return { kind: 'standard' };
  return selectCardFront(term, card, { cardStyle, canListen: hasClip && isListeningEnabled });
}
