import { useTranslation } from 'react-i18next';

import { formatGroupId, isKnownGroup } from '../domain/topicFilters';

/** Returns a function that gives the name of a topic group, including one the app does not know. */
export function useGroupName(length: 'full' | 'short' = 'full'): (group: string) => string {
  const { t } = useTranslation();
  const namespace = length === 'full' ? 'topicGroups' : 'topicFilters';
  return (group) => (isKnownGroup(group) ? t(`${namespace}.${group}`) : formatGroupId(group));
}
