import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSetting } from '../../context/storeHooks';
import { getMeaning } from '../../domain/termText';
import type { Term } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ThumbnailRow } from './ThumbnailRow';

interface TermRowProps {
  term: Term;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A list row that opens Term detail. */
export function TermRow({ term, trailing }: TermRowProps): ReactElement {
  const navigation = useNavigation();
  const meaning = getMeaning(term, useSetting('translationLanguage'));
  return (
    <ThumbnailRow
      pictureTerm={term}
      onPress={() => navigation.navigate('TermDetail', { termId: term.id })}
      trailing={trailing ?? <Icon name="chevron-forward" size={18} />}
      testID={`term-row-${term.id}`}
    >
      <AppText variant="label" language="en" style={styles.text}>
        {term.term}
      </AppText>
      <AppText
        variant="small"
        color="textSecondary"
        language={meaning.language}
        numberOfLines={2}
        style={styles.text}
      >
        {meaning.text}
      </AppText>
    </ThumbnailRow>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
