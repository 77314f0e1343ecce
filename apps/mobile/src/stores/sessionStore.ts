import { createStore, type StoreApi } from 'zustand/vanilla';

import { invertChange } from '../domain/learnerData';
import { answerCard, type AnswerResult } from '../domain/session/answerCard';
import { createSession } from '../domain/session/createSession';
import { refillQueue, removeExcessIntroductions } from '../domain/session/intake';
import { updateTimingEstimates } from '../domain/session/timingEstimates';
import type { LearnerChange, TimingEstimates } from '../types/learner';
import type { Services } from '../types/services';
import type { Session, SessionAction, StudyContext } from '../types/session';
import { type CatalogStore, requireCatalog } from './catalogStore';
import type { LearnerStore } from './learnerStore';
import { createStopwatch } from './stopwatch';

interface UndoEntry {
  session: Session;
  change: LearnerChange;
}

export interface SessionState {
  session?: Session;
  /** True while the answer side of the current quiz is showing. */
  isRevealed: boolean;
  isSaving: boolean;
  /** The action whose write failed. The card stays on screen until a write succeeds. */
  failedAction?: SessionAction;
  undoStack: readonly UndoEntry[];
  startSession: (topicId?: string) => void;
  revealAnswer: () => void;
  submitAction: (action: SessionAction) => Promise<void>;
  undoAction: () => Promise<void>;
  /** Call before another screen can change the records that an undo would overwrite. */
  clearUndoStack: () => void;
  /** Applies a changed entitlement to the queue. */
  applyDailyLimit: () => void;
  setTimerRunning: (isRunning: boolean) => void;
  closeSession: () => void;
}

export type SessionStore = StoreApi<SessionState>;

interface Dependencies {
  learnerStore: LearnerStore;
  catalogStore: CatalogStore;
}

const IDLE_STATE = {
  session: undefined,
  isRevealed: false,
  failedAction: undefined,
  undoStack: [],
};

/** Adds the updated estimates to the last answer's write, since the app can be killed on the summary. */
function includeTimingEstimates(
  result: AnswerResult,
  timingEstimates: TimingEstimates,
): AnswerResult {
  const { session, change } = result;
  if (session.queue.length > 0) return result;
  return {
    session,
    change: { ...change, timingEstimates: updateTimingEstimates(timingEstimates, session.answers) },
  };
}

export function createSessionStore(
  { clock }: Services,
  { learnerStore, catalogStore }: Dependencies,
): SessionStore {
  const stopwatch = createStopwatch(clock);
  const { commitChange, saveChange } = learnerStore.getState();

  function getContext(): StudyContext {
    return {
      catalog: requireCatalog(catalogStore.getState()),
      learner: learnerStore.getState().learner,
      now: clock.getCurrentTime(),
    };
  }

  return createStore<SessionState>((set, get) => {
    function showFirstCard(
      session: Session,
      undoStack: readonly UndoEntry[],
      isRevealed = false,
    ): void {
      stopwatch.resetTime();
      set({ session, undoStack, isRevealed, failedAction: undefined });
    }

    /** Resolves to the result of `write`. The session may be closed or replaced meanwhile. */
    async function awaitWrite(write: Promise<boolean>): Promise<boolean> {
      const writingSession = get().session;
      set({ isSaving: true });
      const isSaved = await write;
      set({ isSaving: false });

      // A session that started during the write was planned from outdated cards.
      const { session, startSession } = get();
      if (session && session !== writingSession) startSession(session.topicId);
      return isSaved;
    }

    return {
      ...IDLE_STATE,
      isSaving: false,

      startSession(topicId) {
        catalogStore.getState().setCatalogLocked(true);
        showFirstCard(createSession(getContext(), topicId), []);
      },

      revealAnswer: () => set({ isRevealed: true }),

      async submitAction(action) {
        const { session, undoStack, isSaving } = get();
        if (!session || isSaving) return;
        const context = getContext();
        const result = includeTimingEstimates(
          answerCard(session, context, action, stopwatch.getElapsedSeconds()),
          context.learner.timingEstimates,
        );

        const isSaved = await awaitWrite(
          commitChange(() => result.change).then(
            () => true,
            () => false,
          ),
        );

        if (get().session !== session) return;
        const undoEntry = { session, change: invertChange(context.learner, result.change) };
        if (isSaved) showFirstCard(result.session, [...undoStack, undoEntry]);
        else set({ failedAction: action });
      },

      async undoAction() {
        const { session, undoStack, isSaving } = get();
        const entry = undoStack.at(-1);
        if (!session || !entry || isSaving) return;

        const isSaved = await awaitWrite(saveChange(() => entry.change));

        if (!isSaved || get().session !== session) return;
        const isQuiz = entry.session.queue[0]?.kind === 'quiz';
        showFirstCard(
          { ...entry.session, progress: session.progress },
          undoStack.slice(0, -1),
          isQuiz,
        );
      },

      clearUndoStack: () => set({ undoStack: [] }),

      applyDailyLimit() {
        const { session, undoStack, isSaving } = get();
        if (!session || isSaving) return;
        const context = getContext();
        const permittedSession = removeExcessIntroductions(session, context);
        if (permittedSession.queue[0] !== session.queue[0])
          showFirstCard(refillQueue(permittedSession, context), undoStack);
      },

      setTimerRunning: (isRunning) => stopwatch.setRunning(isRunning),

      closeSession() {
        const { session } = get();
        // A finished session stored its estimates with its last answer.
        if (session && session.queue.length > 0 && session.answers.length > 0) {
          void saveChange((learner) => ({
            timingEstimates: updateTimingEstimates(learner.timingEstimates, session.answers),
          }));
        }
        set(IDLE_STATE);
        catalogStore.getState().setCatalogLocked(false);
      },
    };
  });
}
