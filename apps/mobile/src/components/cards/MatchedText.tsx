import type { ReactElement } from 'react';

import { splitMatchedText } from '../../domain/search/matchHighlight';
import type { SearchMatch } from '../../domain/search/searchFields';
import { AppText } from '../common/AppText';

interface MatchedTextProps {
  match: SearchMatch;
}

/** The text of the matched field with the match highlighted. Must be a child of an AppText. */
export function MatchedText({ match }: MatchedTextProps): ReactElement {
  const { before, highlighted, after } = splitMatchedText(match);
  return (
    <>
      {before}
      <AppText weight="700" color="primary" testID="search-highlight">
        {highlighted}
      </AppText>
      {after}
    </>
  );
}
