import { ROLES } from '../constants/study';
import type { Topic } from '../types/catalog';
import type { Settings } from '../types/learner';
import { isTopicFinished, type TopicProgress } from './topicProgress';

const KNOWN_GROUPS = ['core', 'history', 'treatment', 'anatomy', 'ward', 'team'] as const;

type LearnerGoals = Pick<Settings, 'role' | 'exams'>;

interface TopicGroup {
  group: string;
  topics: TopicProgress[];
}

export function isKnownGroup(group: string): group is (typeof KNOWN_GROUPS)[number] {
  return KNOWN_GROUPS.some((knownGroup) => knownGroup === group);
}

/** Formats the id of a group that has no translated name: "public-health" gives "Public health". */
export function formatGroupId(group: string): string {
  return group.charAt(0).toUpperCase() + group.slice(1).replace(/[-_]/g, ' ');
}

/** Lists the known groups in their fixed order, then any other group. Omits empty groups. */
export function groupTopics(topics: readonly TopicProgress[]): TopicGroup[] {
  const groups = new Set([...KNOWN_GROUPS, ...topics.map(({ topic }) => topic.group)]);
  return [...groups]
    .map((group) => ({ group, topics: topics.filter(({ topic }) => topic.group === group) }))
    .filter((topicGroup) => topicGroup.topics.length > 0);
}

/** A topic must match the role or an exam, and must not contradict the other. */
function isTopicRecommended({ roles = [], exams = [] }: Topic, goals: LearnerGoals): boolean {
  const hasRole = roles.includes(goals.role);
  const hasExam = exams.some((exam) => goals.exams.includes(exam));
  if (roles.length === 0) return hasExam;
  return hasRole && (hasExam || exams.length === 0 || goals.exams.length === 0);
}

/** Sorts unfinished topics first, then topics that fewer roles share, then by intake order. */
export function listRecommendedTopics(
  topics: readonly TopicProgress[],
  goals: LearnerGoals,
): TopicProgress[] {
  const countRoles = ({ topic }: TopicProgress): number => topic.roles?.length || ROLES.length;
  return topics
    .filter(({ topic }) => isTopicRecommended(topic, goals))
    .sort(
      (first, second) =>
        Number(isTopicFinished(first)) - Number(isTopicFinished(second)) ||
        countRoles(first) - countRoles(second) ||
        first.topic.order - second.topic.order,
    );
}
