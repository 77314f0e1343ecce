import type { ReactElement } from 'react';

import { splitMatchedText } from '../../domain/search/matchHighlight';
import type { SearchMatch } from '../../domain/search/searchFields';
import { AppText } from '../common/AppText';

/**
 * Returns the text of the matched field with the match highlighted, as children for an AppText.
 * It is not a component, because AppText reads the words of its children to fit them.
 */
export function renderMatchedText(match: SearchMatch): ReactElement {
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
