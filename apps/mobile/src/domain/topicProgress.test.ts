import { CATALOG } from '../../test/factories';
import { findNextTopic } from './topicProgress';

test.each([
  [[0, 2, 2, 1], 3],
  [[0, 2, 2, 2], 0],
  [[2, 2, 2, 2], undefined],
])(
  'with %j of 2 terms learned, the topic after order 1 has order %s',
  (learnedCounts, expectedOrder) => {
    const topics = learnedCounts.map((learnedCount, order) => ({
      topic: { ...CATALOG.topics[0]!, order },
      learnedCount,
      termCount: 2,
    }));

    expect(findNextTopic(topics, topics[1]!.topic)?.order).toBe(expectedOrder);
  },
);
