import { indexCatalog } from '../src/domain/catalogIndex';
import { applyChange, createLearnerData, getDailyLog } from '../src/domain/learnerData';
import { createLearningCard } from '../src/domain/scheduler';
import type { Catalog, Term } from '../src/types/catalog';
import type {
  CardProgress,
  DailyLog,
  GameResult,
  LearnerChange,
  LearnerData,
  Settings,
  Streak,
  TimingEstimates,
} from '../src/types/learner';
import type { StudyContext } from '../src/types/session';

export const TODAY = '2027-01-09';
export const YESTERDAY = '2027-01-08';
export const NOW = new Date(`${TODAY}T10:00:00`);

const EXAMPLE_FRAMES = [
  { speaker: 'toPatient', before: 'We call this ', after: ' on the ward.' },
  { speaker: 'toColleague', before: 'Please ask about the ', after: ' today.' },
  { speaker: 'inNotes', before: 'Discussed ', after: ' with her family.' },
] as const;

export function createTerm(text: string, overrides: Partial<Term> = {}): Term {
  const id = overrides.id ?? text.replaceAll(' ', '-');
  return {
    id,
    topicId: 'vital-signs',
    term: text,
    partOfSpeech: 'noun',
    definition: `The definition of ${text}.`,
    translations: {},
    examples: EXAMPLE_FRAMES.map(({ before, after }) => before + text + after),
    exampleDetails: EXAMPLE_FRAMES.map(({ speaker, before }) => ({
      speaker,
      startIndex: before.length,
      endIndex: before.length + text.length,
    })),
    imagePath: `files/${id}.webp`,
    audioPath: `files/${id}.mp3`,
    frequencyRank: 1,
    ...overrides,
  };
}

/** Creates a catalog whose topics and ranks follow the order of `terms`. */
export function createCatalog(terms: Term[], version = 1): Catalog {
  const topicIds = [...new Set(terms.map((term) => term.topicId))];
  return {
    version,
    publishedAt: '2027-01-01',
    terms: terms.map((term, termIndex) => ({ ...term, frequencyRank: termIndex + 1 })),
    topics: topicIds.map((id, topicIndex) => ({
      id,
      group: 'core',
      titles: { en: `Topic ${id}` },
      order: topicIndex + 1,
      termIds: terms.filter((term) => term.topicId === id).map((term) => term.id),
    })),
  };
}

export function createNumberedCatalog(termCount: number): Catalog {
  return createCatalog(
    Array.from({ length: termCount }, (_, termIndex) => createTerm(`term ${termIndex}`)),
  );
}

const SPANISH_BY_TOPIC = {
  'vital-signs': {
    'blood pressure': 'presión arterial',
    tachycardia: 'taquicardia',
    pulse: 'pulso',
    temperature: 'temperatura',
    weight: 'peso',
    rhythm: 'ritmo',
    hypoxia: 'hipoxia',
    reading: 'lectura',
  },
  symptoms: {
    cough: 'tos',
    rash: 'sarpullido',
    nausea: 'náuseas',
    headache: 'dolor de cabeza',
    fever: 'fiebre',
    swelling: 'hinchazón',
    tremor: 'temblor',
    wheeze: 'sibilancia',
  },
};

/** Two topics of eight terms, with Spanish translations. */
export const CATALOG = createCatalog(
  Object.entries(SPANISH_BY_TOPIC).flatMap(([topicId, translations]) =>
    Object.entries(translations).map(([text, es]) =>
      createTerm(text, { topicId, translations: { es } }),
    ),
  ),
);

/** Creates a review card with a 10-day interval that is due at `NOW`. */
export function createReviewCard(
  termId: string,
  overrides: Partial<CardProgress> = {},
): CardProgress {
  return {
    ...createLearningCard(termId, NOW),
    state: 'review',
    intervalDays: 10,
    reps: 4,
    learnedOn: '2026-12-20',
    ...overrides,
  };
}

export function createDueCards(cardCount: number, catalog = CATALOG): CardProgress[] {
  return catalog.terms.slice(0, cardCount).map((term) => createReviewCard(term.id));
}

/** Creates review cards for the first terms of the catalog that are not due until 2028. */
export function createLearnedCards(cardCount: number, catalog = CATALOG): CardProgress[] {
  return createDueCards(cardCount, catalog).map((card) => ({
    ...card,
    dueAt: '2028-01-01T12:00:00.000Z',
  }));
}

export function createLog(date: string, overrides: Partial<DailyLog> = {}): DailyLog {
  return { ...getDailyLog(new Map(), date), ...overrides };
}

export const LIMIT_REACHED_LOG = createLog(TODAY, { newLearned: 5 });

interface LearnerOptions {
  cards?: CardProgress[];
  logs?: DailyLog[];
  gameResults?: GameResult[];
  streak?: Streak;
  timingEstimates?: TimingEstimates;
  settings?: Partial<Settings>;
  isPremium?: boolean;
}

/** Describes a learner who has finished onboarding in English with Spanish translations. */
export function createLearnerChange({
  cards = [],
  logs = [],
  gameResults = [],
  settings,
  isPremium = false,
  streak,
  timingEstimates,
}: LearnerOptions): LearnerChange {
  const defaults = createLearnerData('en');
  return {
    cards: cards.map((card) => [card.termId, card]),
    logs: logs.map((log) => [log.date, log]),
    gameResults: gameResults.map((result) => [result.id, result]),
    streak: streak ?? defaults.streak,
    timingEstimates: timingEstimates ?? defaults.timingEstimates,
    settings: {
      ...defaults.settings,
      translationLanguage: 'es',
      disclaimerAccepted: true,
      autoplayAudio: false,
      ...settings,
    },
    entitlement: {
      premium: isPremium,
      productType: isPremium ? 'yearly' : undefined,
      checkedAt: NOW.toISOString(),
    },
  };
}

export function createLearner(options: LearnerOptions = {}): LearnerData {
  return applyChange(createLearnerData('en'), createLearnerChange(options));
}

export interface ContextOptions extends LearnerOptions {
  catalog?: Catalog;
  now?: Date;
}

export function createContext({
  catalog = CATALOG,
  now = NOW,
  ...options
}: ContextOptions = {}): StudyContext {
  return { catalog: indexCatalog(catalog), learner: createLearner(options), now };
}
