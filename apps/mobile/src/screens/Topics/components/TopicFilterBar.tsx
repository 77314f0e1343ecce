import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Pill } from '../../../components/common/Pill';
import { SPACING } from '../../../constants/theme';
import { useGroupName } from '../../../hooks/useGroupName';

export type TopicFilter = 'all' | 'recommended' | `group-${string}`;

export function getGroupFilter(group: string): TopicFilter {
  return `group-${group}`;
}

interface TopicFilterBarProps {
  groups: string[];
  selectedFilter: TopicFilter;
  onSelect: (filter: TopicFilter) => void;
}

export function TopicFilterBar({
  groups,
  selectedFilter,
  onSelect,
}: TopicFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const getGroupName = useGroupName('short');
  const options: { filter: TopicFilter; label: string }[] = [
    { filter: 'all', label: t('topicFilters.all') },
    { filter: 'recommended', label: t('topicFilters.recommended') },
    ...groups.map((group) => ({ filter: getGroupFilter(group), label: getGroupName(group) })),
  ];

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('topics.filterLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      {options.map(({ filter, label }) => (
        <Pill
          key={filter}
          label={label}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
          testID={`topic-filter-${filter}`}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  pills: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
