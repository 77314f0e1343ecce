import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Screen } from '../../../components/common/Screen';
import { TextLink } from '../../../components/common/TextLink';
import { useServices } from '../../../context/AppContext';
import { useSessionStore } from '../../../context/storeHooks';
import { useCatalog } from '../../../hooks/useStudyContext';
import type { TapGuard } from '../../../hooks/useTapGuard';
import type { Session, SessionAction, SessionItem } from '../../../types/session';
import { type CardExit, CardStack } from './CardStack';
import { IntroductionCard } from './IntroductionCard';
import { QuizCard } from './QuizCard';
import { SessionActions } from './SessionActions';
import { SessionHeader } from './SessionHeader';

interface StudyViewProps {
  session: Session;
  item: SessionItem;
  tapGuard: TapGuard;
  isListeningEnabled: boolean;
  onDisableListening: () => void;
}

export function StudyView({
  session,
  item,
  tapGuard: { isActive, runGuarded },
  isListeningEnabled,
  onDisableListening,
}: StudyViewProps): ReactElement {
  const { t } = useTranslation();
  const { audioPlayer, device, haptics } = useServices();
  const { isRevealed, isSaving, failedAction, revealAnswer, submitAction, undoAction } =
    useSessionStore((state) => state);
  const term = useCatalog().termsById.get(item.termId);
  const [cardExit, setCardExit] = useState<CardExit>('right');

  useEffect(() => device.keepScreenAwake(), [device]);
  useEffect(() => () => audioPlayer.stopPlayback(), [audioPlayer]);

  if (!term) throw new Error(`Queued term "${item.termId}" is not in the catalog.`);

  function handleReveal(): void {
    runGuarded(() => {
      haptics.playFeedback('selection');
      revealAnswer();
    });
  }

  function handleAction(action: SessionAction): void {
    if (isSaving) return;
    runGuarded(() => {
      haptics.playFeedback(action === 'again' ? 'error' : 'impact');
      setCardExit(action === 'again' ? 'left' : 'right');
      void submitAction(action);
    });
  }

  function handleUndo(): void {
    runGuarded(() => {
      setCardExit('fade');
      void undoAction();
    });
  }

  const footer = (
    <>
      {failedAction && (
        <Banner icon="alert-circle" tone="danger" message={t('session.saveFailed')}>
          <TextLink label={t('common.retry')} onPress={() => handleAction(failedAction)} />
        </Banner>
      )}
      <SessionActions
        item={item}
        isRevealed={isRevealed}
        onReveal={handleReveal}
        onAction={handleAction}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      isInert={isActive}
      header={<SessionHeader session={session} onUndo={handleUndo} />}
      footer={footer}
    >
      <CardStack
        termId={item.termId}
        cardIndex={session.answers.length}
        waitingCardCount={session.queue.length - 1}
        exit={cardExit}
      >
        {item.kind === 'introduction' ? (
          <IntroductionCard term={term} isListeningEnabled={isListeningEnabled} />
        ) : (
          <QuizCard
            term={term}
            isRevealed={isRevealed}
            isListeningEnabled={isListeningEnabled}
            onDisableListening={() => {
              audioPlayer.stopPlayback();
              onDisableListening();
            }}
            onReveal={handleReveal}
            onGrade={handleAction}
          />
        )}
      </CardStack>
    </Screen>
  );
}
