import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NewTermAllowance } from '../../components/cards/NewTermAllowance';
import { RemovedContentScreen } from '../../components/cards/RemovedContentScreen';
import { TermCard } from '../../components/cards/TermCard';
import { TermStatusBadge } from '../../components/cards/TermStatusBadge';
import { TopicRow } from '../../components/cards/TopicRow';
import { Card, ListCard } from '../../components/common/Card';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { RADII, SPACING } from '../../constants/theme';
import { useLearnerStore } from '../../context/storeHooks';
import { getTopicProgress } from '../../domain/topicProgress';
import { useCatalog } from '../../hooks/useStudyContext';
import type { RootScreenProps } from '../../types/navigation';
import { AddToTodayButton } from './components/AddToTodayButton';
import { ReviewBanner } from './components/ReviewBanner';

export function TermDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TermDetail'>): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const cards = useLearnerStore((state) => state.learner.cards);

  const term = catalog.termsById.get(route.params.termId);
  const topic = term && catalog.topicsById.get(term.topicId);
  if (!term || !topic) return <RemovedContentScreen title={t('termDetail.removedTitle')} />;
  const card = cards.get(term.id);

  function openTopic(topicId: string): void {
    const state = navigation.getState();
    if (state.routes.at(-2)?.name === 'TopicDetail') {
      navigation.popTo('TopicDetail', { topicId });
      return;
    }
    // Topic detail can start a session, and only one can exist, so a summary in the stack is closed.
    const routes = [
      ...state.routes.filter(({ name }) => name !== 'Session'),
      { name: 'TopicDetail', params: { topicId } },
    ];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  const header = (
    <NavigationBar>
      <TermStatusBadge termId={term.id} />
    </NavigationBar>
  );
  const footer = card ? (
    <ReviewBanner card={card} />
  ) : (
    <>
      <AddToTodayButton termId={term.id} />
      <NewTermAllowance />
    </>
  );

  return (
    <Screen header={header} footer={footer} testID="term-detail">
      <Card style={styles.card}>
        <TermCard term={term} />
      </Card>
      <View>
        <SectionTitle title={t('termDetail.topic')} />
        <ListCard>
          <TopicRow
            {...getTopicProgress(catalog, cards, topic)}
            onPress={() => openTopic(topic.id)}
          />
        </ListCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.flashcard, paddingBottom: SPACING.sm },
});
