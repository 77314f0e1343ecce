import type { StudyContext } from '../types/session';
import { getDailyLog } from './learnerData';
import { toLocalDate } from './localDate';
import { getStudyPlan, type StudyPlan } from './session/studyPlan';
import { countDaysSinceActivity, getStreakLength } from './streak';
import { listTopicsByRelevance, type TopicProgress } from './topicProgress';

const LONG_GAP_DAYS = 7;
const HOME_TOPIC_COUNT = 3;

export type HomeState =
  'firstDay' | 'ready' | 'inProgress' | 'allDone' | 'brokenStreak' | 'afterGap';

export interface HomeOverview {
  state: HomeState;
  plan: StudyPlan;
  streakLength: number;
  topics: TopicProgress[];
}

function getHomeState({ learner, now }: StudyContext, plan: StudyPlan): HomeState {
  const today = toLocalDate(now);
  const daysSinceActivity = countDaysSinceActivity(learner.streak, today);
  if (!plan.hasCards) return 'allDone';
  if (getDailyLog(learner.logs, today).minutesStudied > 0) return 'inProgress';
  if (!learner.streak.lastActiveDate) return 'firstDay';
  if (daysSinceActivity >= LONG_GAP_DAYS) return 'afterGap';
  return daysSinceActivity > 1 ? 'brokenStreak' : 'ready';
}

export function getHomeOverview(context: StudyContext): HomeOverview {
  const { catalog, learner, now } = context;
  const plan = getStudyPlan(context);
  return {
    state: getHomeState(context, plan),
    plan,
    streakLength: getStreakLength(learner.streak, toLocalDate(now)),
    topics: listTopicsByRelevance(catalog, learner.cards).slice(0, HOME_TOPIC_COUNT),
  };
}
