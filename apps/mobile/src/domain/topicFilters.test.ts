import type { Topic } from '../types/catalog';
import type { Exam } from '../types/learner';
import { groupTopics, listRecommendedTopics } from './topicFilters';
import type { TopicProgress } from './topicProgress';

function createProgress(
  order: number,
  overrides: Partial<Topic> = {},
  learnedCount = 0,
): TopicProgress {
  const topic = {
    id: `topic-${order}`,
    group: 'core',
    titles: {},
    order,
    termIds: [],
    ...overrides,
  };
  return { topic, learnedCount, termCount: 2 };
}

test('groups follow the fixed order, with unknown groups last', () => {
  const topics = ['dental', 'team', 'core', 'team'].map((group, order) =>
    createProgress(order, { group }),
  );

  expect(groupTopics(topics)).toEqual([
    { group: 'core', topics: [topics[2]] },
    { group: 'team', topics: [topics[1], topics[3]] },
    { group: 'dental', topics: [topics[0]] },
  ]);
});

test.each<[Partial<Topic>, Exam[], number]>([
  [{ roles: ['nurse'], exams: ['OET'] }, ['OET', 'PLAB'], 1],
  [{ roles: ['nurse'], exams: ['OET'] }, [], 1],
  [{ roles: ['nurse'], exams: ['OET'] }, ['IELTS'], 0],
  [{ roles: ['doctor'], exams: ['OET'] }, ['OET'], 0],
  [{ roles: ['nurse'] }, ['OET'], 1],
  [{ exams: ['OET'] }, ['OET'], 1],
  [{}, ['OET'], 0],
])('topic %j gives a nurse with exams %j %i recommendations', (topic, exams, expectedCount) => {
  expect(listRecommendedTopics([createProgress(1, topic)], { role: 'nurse', exams })).toHaveLength(
    expectedCount,
  );
});

test('recommends role-specific topics first and finished topics last', () => {
  const topics = [
    createProgress(1, { roles: ['nurse'] }, 2),
    createProgress(2, { roles: ['nurse', 'doctor'] }),
    createProgress(3, { roles: ['nurse'] }),
  ];

  const recommendedTopics = listRecommendedTopics(topics, { role: 'nurse', exams: [] });

  expect(recommendedTopics.map(({ topic }) => topic.order)).toEqual([3, 2, 1]);
});
