import { applyChange } from '../src/domain/learnerData';
import { answerCard } from '../src/domain/session/answerCard';
import { createSession } from '../src/domain/session/createSession';
import type { Session, SessionAction, StudyContext } from '../src/types/session';
import { type ContextOptions, createContext } from './factories';

export interface SessionDriver {
  session: Session;
  context: StudyContext;
  submitAction(action: SessionAction, visibleSeconds?: number): void;
  /** Continues past each introduction and grades each quiz Good. */
  finishSession(secondsPerCard?: number): void;
  listQueuedIds(): string[];
}

/** Runs the pure session functions without stores. */
export function createSessionDriver(options: ContextOptions = {}, topicId?: string): SessionDriver {
  const context = createContext(options);
  const driver: SessionDriver = {
    context,
    session: createSession(context, topicId),
    submitAction(action, visibleSeconds = 5) {
      const { session, change } = answerCard(
        driver.session,
        driver.context,
        action,
        visibleSeconds,
      );
      driver.session = session;
      driver.context = { ...driver.context, learner: applyChange(driver.context.learner, change) };
    },
    finishSession(secondsPerCard) {
      while (driver.session.queue[0]) {
        driver.submitAction(
          driver.session.queue[0].kind === 'quiz' ? 'good' : 'continue',
          secondsPerCard,
        );
      }
    },
    listQueuedIds: () => driver.session.queue.map((item) => item.termId),
  };
  return driver;
}
