import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { ListCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Touchable } from '../../../components/common/Touchable';
import { SIZES, SPACING } from '../../../constants/theme';
import { useLearnerStore } from '../../../context/storeHooks';
import { getQueryLanguage } from '../../../domain/search/queryLanguage';

interface RecentSearchesProps {
  onSelect: (query: string) => void;
}

export function RecentSearches({ onSelect }: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation();
  const searches = useLearnerStore((state) => state.learner.searches);
  const saveChange = useLearnerStore((state) => state.saveChange);
  if (searches.length === 0) return null;

  return (
    <View testID="recent-searches">
      <SectionTitle
        title={t('search.recentTitle')}
        link={{
          label: t('search.clearRecent'),
          onPress: () => void saveChange(() => ({ searches: [] })),
          testID: 'clear-recent-searches',
        }}
      />
      <ListCard>
        {searches.map(({ id, query }) => (
          <Touchable
            key={id}
            aria-label={query}
            onPress={() => onSelect(query)}
            style={styles.row}
            testID="recent-search"
          >
            <Icon name="time-outline" size={20} />
            <AppText language={getQueryLanguage(query)} numberOfLines={1} style={styles.query}>
              {query}
            </AppText>
          </Touchable>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  query: { flexShrink: 1 },
});
