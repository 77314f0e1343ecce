import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageTitle } from '../../components/common/PageTitle';
import { Screen } from '../../components/common/Screen';
import { SPACING } from '../../constants/theme';
import { SearchInput } from './components/SearchInput';
import { SearchResults } from './components/SearchResults';
import { useSearchQuery } from './hooks/useSearchQuery';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, changeQuery, submitQuery, selectQuery } = useSearchQuery();

  const header = (
    <View style={styles.header}>
      <PageTitle title={t('tabs.search')} />
      <SearchInput query={query} onChange={changeQuery} onSubmit={submitQuery} />
    </View>
  );

  return (
    <Screen header={header} isScrollable={false} testID="search-screen">
      <SearchResults query={query} onSelectQuery={selectQuery} onOpenResult={submitQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, paddingVertical: SPACING.sm } });
