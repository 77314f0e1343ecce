import { type ReactElement, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PageTitle } from '../../components/common/PageTitle';
import { Screen } from '../../components/common/Screen';
import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { SearchInput } from './components/SearchInput';
import { SearchResults } from './components/SearchResults';
import { useSearchQuery } from './hooks/useSearchQuery';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { query, changeQuery, saveQuery } = useSearchQuery();
  const deferredQuery = useDeferredValue(query);

  const submitQuery = useCallback(() => {
    Keyboard.dismiss();
    saveQuery();
  }, [saveQuery]);

  const selectQuery = useCallback(
    (selectedQuery: string) => {
      // Clearing first keeps the previous query from counting as a typed prefix of this one.
      changeQuery('');
      changeQuery(selectedQuery);
      submitQuery();
    },
    [changeQuery, submitQuery],
  );

  const header = (
    <View style={styles.header}>
      {!isShortWindow && <PageTitle title={t('tabs.search')} />}
      <SearchInput query={query} onChange={changeQuery} onSubmit={submitQuery} />
    </View>
  );

  return (
    <Screen header={header} isScrollable={false} testID="search-screen">
      <SearchResults query={deferredQuery} onSelectQuery={selectQuery} onOpenResult={submitQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, paddingVertical: SPACING.sm } });
