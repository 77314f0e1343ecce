import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/common/Pill';
import { StateView } from '../../../components/common/StateView';
import { SPACING } from '../../../constants/theme';
import { getQueryLanguage } from '../../../domain/search/queryLanguage';
import type { SearchIndex } from '../../../domain/search/searchIndex';
import { listExampleFields } from '../../../domain/search/termSearch';

interface SearchIntroductionProps {
  searchIndex: SearchIndex;
  onSelect: (query: string) => void;
}

/** The empty state, with example queries from the catalog. */
export function SearchIntroduction({
  searchIndex,
  onSelect,
}: SearchIntroductionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView icon="search" title={t('search.emptyTitle')} message={t('search.emptyMessage')}>
      <View style={styles.examples}>
        {listExampleFields(searchIndex).map(({ kind, text }) => (
          <Pill
            key={kind}
            label={text}
            aria-label={t('search.searchFor', { query: text })}
            language={getQueryLanguage(text)}
            onPress={() => onSelect(text)}
          />
        ))}
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
