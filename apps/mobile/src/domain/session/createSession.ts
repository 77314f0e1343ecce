import type { CardProgress } from '../../types/learner';
import type { Session, SessionItem, StudyContext } from '../../types/session';
import { filterDueReviews, filterNewTerms, listActiveCards } from '../cardQueries';
import { listTopicTerms } from '../catalogIndex';
import { toLocalDate } from '../localDate';
import { admitNewTerms, refillQueue } from './intake';

const INITIAL_NEW_TERM_COUNT = 1;
const INITIAL_TOPIC_NEW_TERM_COUNT = 5;

function compareByDueTime(first: CardProgress, second: CardProgress): number {
  return Number(first.dueAt > second.dueAt) - Number(first.dueAt < second.dueAt);
}

function compareByInterval(first: CardProgress, second: CardProgress): number {
  return first.intervalDays - second.intervalDays || compareByDueTime(first, second);
}

/** Creates a session whose queue is empty when there is nothing to study. */
export function createSession(context: StudyContext, topicId?: string): Session {
  const { catalog, learner, now } = context;
  const cards = listActiveCards(catalog, learner.cards);
  const terms = topicId === undefined ? catalog.terms : listTopicTerms(catalog, topicId);

  const unfinishedItems = cards
    .filter((card) => card.state === 'learning' || card.state === 'relearning')
    .sort(compareByDueTime)
    .map(({ termId }): SessionItem => ({ termId, kind: 'quiz' }));
  const pendingItems = terms
    .filter((term) => learner.cards.get(term.id)?.state === 'new')
    .map((term): SessionItem => ({ termId: term.id, kind: 'introduction' }));
  const dueReviews = filterDueReviews(cards, toLocalDate(now)).sort(compareByInterval);

  const session: Session = {
    topicId,
    queue: [...unfinishedItems, ...pendingItems],
    reviewCandidateIds: dueReviews.map((card) => card.termId),
    newCandidateIds: filterNewTerms(terms, learner.cards).map((term) => term.id),
    newTermCount: 0,
    answers: [],
    elapsedSeconds: 0,
    progress: 0,
  };
  const newTermCount =
    topicId === undefined ? INITIAL_NEW_TERM_COUNT : INITIAL_TOPIC_NEW_TERM_COUNT;
  return refillQueue(admitNewTerms(session, context, newTermCount), context);
}
