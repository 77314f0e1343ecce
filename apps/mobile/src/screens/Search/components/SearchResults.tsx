import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { TermRow } from '../../../components/cards/TermRow';
import { TermStatusBadge } from '../../../components/cards/TermStatusBadge';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListCardRow } from '../../../components/common/ListCardRow';
import { LiveRegion } from '../../../components/common/LiveRegion';
import { StateView } from '../../../components/common/StateView';
import { SPACING } from '../../../constants/theme';
import { useLearnerStore, useSetting } from '../../../context/storeHooks';
import type { SearchMatch } from '../../../domain/search/searchFields';
import { buildSearchIndex } from '../../../domain/search/searchIndex';
import { searchTerms } from '../../../domain/search/termSearch';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { useCatalog } from '../../../hooks/useStudyContext';
import { RecentSearches } from './RecentSearches';
import { SearchIntroduction } from './SearchIntroduction';

interface SearchResultsProps {
  query: string;
  onSelectQuery: (query: string) => void;
  onOpenResult: () => void;
}

export function SearchResults({
  query,
  onSelectQuery,
  onOpenResult,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const { terms } = useCatalog();
  const language = useSetting('translationLanguage');
  const hasRecentSearches = useLearnerStore((state) => state.learner.searches.length > 0);
  const searchIndex = useMemo(() => buildSearchIndex(terms, language), [terms, language]);
  const { status, matches } = useMemo(() => searchTerms(searchIndex, query), [searchIndex, query]);
  const listRef = useRef<FlatList<SearchMatch>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const caption = {
    tooShort: query.trim() === '' ? undefined : t('search.keepTyping'),
    matched: t('search.resultCount', { count: matches.length }),
    nearSpellings: t('search.nearSpellings'),
    noMatch: undefined,
  }[status];

  // The states are in the header, which keeps them at the top and clear of the keyboard.
  const header = (
    <View>
      {caption !== undefined && (
        <LiveRegion style={styles.caption}>
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        </LiveRegion>
      )}
      {status === 'tooShort' && !hasRecentSearches && (
        <SearchIntroduction searchIndex={searchIndex} onSelect={onSelectQuery} />
      )}
      {status === 'noMatch' && (
        <StateView
          icon="help"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
        >
          <Button
            variant="secondary"
            label={t('topics.browseAll')}
            onPress={() => {
              Keyboard.dismiss();
              navigation.navigate('Tabs', { screen: 'Topics' });
            }}
          />
        </StateView>
      )}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={matches}
      keyExtractor={(match) => match.field.term.id}
      initialNumToRender={8}
      windowSize={3}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      ListFooterComponent={<RecentSearches onSelect={onSelectQuery} />}
      renderItem={({ item, index }) => (
        <ListCardRow rowIndex={index} rowCount={matches.length}>
          <TermRow
            term={item.field.term}
            match={item}
            badge={<TermStatusBadge termId={item.field.term.id} />}
            onOpen={onOpenResult}
          />
        </ListCardRow>
      )}
      testID="search-results"
    />
  );
}

const styles = StyleSheet.create({ caption: { paddingVertical: SPACING.xs } });
