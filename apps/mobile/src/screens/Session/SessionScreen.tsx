import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StateView } from '../../components/common/StateView';
import { useSessionStore } from '../../context/storeHooks';
import { useTapGuard } from '../../hooks/useTapGuard';
import type { RootScreenProps } from '../../types/navigation';
import { SessionSummaryView } from './components/SessionSummaryView';
import { StudyView } from './components/StudyView';

export function SessionScreen({ navigation, route }: RootScreenProps<'Session'>): ReactElement {
  const { t } = useTranslation();
  const { topicId } = route.params;
  const session = useSessionStore((state) => state.session);
  const startSession = useSessionStore((state) => state.startSession);
  const closeSession = useSessionStore((state) => state.closeSession);
  const clearUndoStack = useSessionStore((state) => state.clearUndoStack);
  // Shared by the cards and the summary, whose buttons replace each other.
  const tapGuard = useTapGuard();
  const [isListeningEnabled, setIsListeningEnabled] = useState(true);

  useEffect(() => {
    startSession(topicId);
    return closeSession;
  }, [topicId, startSession, closeSession]);

  useEffect(() => navigation.addListener('blur', clearUndoStack), [navigation, clearUndoStack]);

  if (!session) return <Screen />;
  const [item] = session.queue;
  if (item) {
    return (
      <StudyView
        session={session}
        item={item}
        tapGuard={tapGuard}
        isListeningEnabled={isListeningEnabled}
        onDisableListening={() => setIsListeningEnabled(false)}
      />
    );
  }
  if (session.answers.length > 0)
    return <SessionSummaryView session={session} tapGuard={tapGuard} />;
  return (
    <Screen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <StateView
        icon="checkmark-done"
        tone="success"
        title={t('home.allDoneTitle')}
        message={t('limit.nothingToReview')}
      />
    </Screen>
  );
}
