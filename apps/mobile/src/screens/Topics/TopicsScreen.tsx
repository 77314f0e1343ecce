import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { TopicRow } from '../../components/cards/TopicRow';
import { Button } from '../../components/common/Button';
import { ListCardRow } from '../../components/common/ListCardRow';
import { PageTitle } from '../../components/common/PageTitle';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { StateView } from '../../components/common/StateView';
import { SPACING } from '../../constants/theme';
import { useLearnerStore, useSetting } from '../../context/storeHooks';
import { groupTopics, listRecommendedTopics } from '../../domain/topicFilters';
import { listTopicProgress, type TopicProgress } from '../../domain/topicProgress';
import { useGroupName } from '../../hooks/useGroupName';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useCatalog } from '../../hooks/useStudyContext';
import { RecommendationHeader } from './components/RecommendationHeader';
import { getGroupFilter, type TopicFilter, TopicFilterBar } from './components/TopicFilterBar';

interface TopicSection {
  key: TopicFilter;
  /** Undefined for the recommended topics. */
  group?: string;
  data: TopicProgress[];
}

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation();
  const getGroupName = useGroupName();
  const contentStyle = useListContentStyle();
  const catalog = useCatalog();
  const cards = useLearnerStore((state) => state.learner.cards);
  const goals = { role: useSetting('role'), exams: useSetting('exams') };
  const [selectedFilter, setSelectedFilter] = useState<TopicFilter>('all');
  const listRef = useRef<SectionList<TopicProgress, TopicSection>>(null);
  useScrollToTop(listRef);

  const allTopics = useMemo(() => listTopicProgress(catalog, cards), [catalog, cards]);
  const learnedCount = allTopics.reduce((sum, progress) => sum + progress.learnedCount, 0);
  const groupSections = groupTopics(allTopics).map(({ group, topics }) => ({
    key: getGroupFilter(group),
    group,
    data: topics,
  }));
  // A catalog update can remove the selected group.
  const selectedSection = groupSections.find((section) => section.key === selectedFilter);
  const filter = selectedSection || selectedFilter === 'recommended' ? selectedFilter : 'all';

  function listSections(): TopicSection[] {
    if (filter !== 'recommended') return selectedSection ? [selectedSection] : groupSections;
    const data = listRecommendedTopics(allTopics, goals);
    return data.length > 0 ? [{ key: filter, data }] : [];
  }

  return (
    <Screen isScrollable={false} testID="topics-screen">
      <SectionList<TopicProgress, TopicSection>
        ref={listRef}
        sections={listSections()}
        keyExtractor={({ topic }) => topic.id}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle
              title={t('tabs.topics')}
              subtitle={t('common.termsLearned', {
                learned: learnedCount,
                count: catalog.terms.length,
              })}
            />
            <TopicFilterBar
              groups={groupSections.map(({ group }) => group)}
              selectedFilter={filter}
              onSelect={setSelectedFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <StateView
            icon="compass"
            title={t('topics.emptyTitle')}
            message={t('topics.emptyMessage')}
          >
            <Button
              variant="secondary"
              label={t('topics.browseAll')}
              onPress={() => setSelectedFilter('all')}
            />
          </StateView>
        }
        renderSectionHeader={({ section: { group } }) =>
          group === undefined ? (
            <RecommendationHeader />
          ) : (
            <SectionTitle title={getGroupName(group)} />
          )
        }
        renderItem={({ item, index, section }) => (
          <ListCardRow rowIndex={index} rowCount={section.data.length}>
            <TopicRow {...item} />
          </ListCardRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.sm } });
