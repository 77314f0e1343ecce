import { useNavigation } from '@react-navigation/native';

import { getStudyPlan } from '../domain/session/studyPlan';
import { useStudyContext } from './useStudyContext';

/** Returns a function that opens a session, or Limit reached when the daily limit prevents one. */
export function useStartSession(): (topicId?: string) => void {
  const navigation = useNavigation();
  const context = useStudyContext();

  return (topicId) => {
    const { hasCards, isLimitReached } = getStudyPlan(context, topicId);
    if (isLimitReached && (topicId !== undefined || !hasCards)) navigation.navigate('LimitReached');
    else navigation.navigate('Session', { topicId });
  };
}
