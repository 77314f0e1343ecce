import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useEnvironmentStore, useMediaStore } from '../context/storeHooks';
import { getMediaReference } from '../domain/mediaReferences';
import type { MediaKind, Term } from '../types/catalog';

interface TermMedia {
  /** The cached file. Undefined while it downloads and when it is unavailable. */
  uri?: string;
  isUnavailable: boolean;
}

/** Returns a term's cached picture or clip, and downloads a missing one while its screen is focused. */
export function useTermMedia(term: Term, kind: MediaKind): TermMedia {
  const reference = useMemo(() => getMediaReference(term, kind), [term, kind]);
  const { status, uri } = useMediaStore((state) => state.getEntry(reference));
  const requestFiles = useMediaStore((state) => state.requestFiles);
  const isOnline = useEnvironmentStore((state) => state.isOnline);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!uri && isOnline && isFocused) requestFiles([reference], 'high');
  }, [uri, isOnline, isFocused, reference, requestFiles]);

  return { uri, isUnavailable: !uri && (status === 'failed' || !isOnline) };
}
