import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { NewTermAllowance } from '../../components/cards/NewTermAllowance';
import { RemovedContentScreen } from '../../components/cards/RemovedContentScreen';
import { TermRow } from '../../components/cards/TermRow';
import { TermStatusBadge } from '../../components/cards/TermStatusBadge';
import { Button } from '../../components/common/Button';
import { ListCardRow } from '../../components/common/ListCardRow';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { useUiLanguage } from '../../context/AppearanceContext';
import { useLearnerStore } from '../../context/storeHooks';
import { listTopicTerms } from '../../domain/catalogIndex';
import { getTopicTitle } from '../../domain/termText';
import {
  findNextTopic,
  getTopicProgress,
  isTopicFinished,
  listTopicProgress,
} from '../../domain/topicProgress';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useStartSession } from '../../hooks/useStartSession';
import { useCatalog } from '../../hooks/useStudyContext';
import { useTapGuard } from '../../hooks/useTapGuard';
import type { RootScreenProps } from '../../types/navigation';
import { TopicHeader } from './components/TopicHeader';

/** The scroll offset from which the navigation bar shows the topic's title. */
const TITLE_SCROLL_OFFSET = 80;

export function TopicDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TopicDetail'>): ReactElement {
  const { topicId } = route.params;
  const { t } = useTranslation();
  const language = useUiLanguage();
  const contentStyle = useListContentStyle();
  const startSession = useStartSession();
  const { isActive: isTapGuardActive, runGuarded } = useTapGuard();
  const catalog = useCatalog();
  const cards = useLearnerStore((state) => state.learner.cards);
  const [isScrolled, setIsScrolled] = useState(false);

  const topic = catalog.topicsById.get(topicId);
  const terms = listTopicTerms(catalog, topicId);
  if (!topic || terms.length === 0) {
    return <RemovedContentScreen title={t('topicDetail.removedTitle')} />;
  }
  const progress = getTopicProgress(catalog, cards, topic);

  function showTopic(nextTopicId: string): void {
    setIsScrolled(false);
    navigation.setParams({ topicId: nextTopicId });
  }

  function renderFooter(): ReactElement | undefined {
    if (!isTopicFinished(progress)) {
      return (
        <>
          <Button
            icon="play"
            label={t('topicDetail.study')}
            onPress={() => startSession(topicId)}
            testID="study-topic"
          />
          <NewTermAllowance />
        </>
      );
    }
    const nextTopic = findNextTopic(listTopicProgress(catalog, cards), progress.topic);
    return (
      nextTopic && (
        <Button
          label={t('topicDetail.nextTopic')}
          onPress={() => runGuarded(() => showTopic(nextTopic.id))}
          testID="next-topic"
        />
      )
    );
  }

  return (
    <Screen
      header={
        <NavigationBar
          title={isScrolled ? getTopicTitle(topic, language) : undefined}
          titleLineCount={1}
        />
      }
      footer={renderFooter()}
      isScrollable={false}
      isInert={isTapGuardActive}
      testID="topic-detail"
    >
      <FlatList
        key={topicId}
        data={terms}
        keyExtractor={(term) => term.id}
        windowSize={5}
        contentContainerStyle={contentStyle}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        ListHeaderComponent={<TopicHeader progress={progress} />}
        renderItem={({ item, index }) => (
          <ListCardRow rowIndex={index} rowCount={terms.length}>
            <TermRow term={item} badge={<TermStatusBadge termId={item.id} />} />
          </ListCardRow>
        )}
      />
    </Screen>
  );
}
