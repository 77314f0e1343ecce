import { createFinding, type Finding } from '../findings';
import { groupBy } from '../groupBy';
import { type Card, TRANSLATION_LANGUAGES, type TranslationLanguage } from '../topics/topicSchema';

const NON_LATIN_SCRIPTS: Partial<Record<TranslationLanguage, string>> = {
  ru: 'Cyrillic',
  hi: 'Devanagari',
  ko: 'Hangul',
  ar: 'Arabic',
};
/** A single English word that is unchanged in fewer languages is taken to be a cognate. */
const MIN_UNCHANGED_LANGUAGE_COUNT = 7;
const MIN_SYNONYM_LANGUAGE_COUNT = 4;

const SCRIPT_RULES = TRANSLATION_LANGUAGES.map((language) => {
  const script = NON_LATIN_SCRIPTS[language] ?? 'Latin';
  return {
    language,
    script,
    nativePattern: new RegExp(`\\p{sc=${script}}`, 'u'),
    // Latin and Greek letters occur in every language's abbreviations, as in "β-блокатор".
    foreignPattern: new RegExp(
      `[^\\P{L}\\p{scx=${script}}\\p{sc=Latin}\\p{sc=Greek}\\p{sc=Common}]`,
      'u',
    ),
  };
});

function checkUntranslated(card: Card): Finding[] {
  const causes = SCRIPT_RULES.filter(({ language, nativePattern, foreignPattern }) => {
    const translation = card.translations[language];
    return !nativePattern.test(translation) || foreignPattern.test(translation);
  }).map(
    ({ language, script }) =>
      `${language} "${card.translations[language]}" is not in ${script} script`,
  );
  const unchangedLanguages = TRANSLATION_LANGUAGES.filter(
    (language) => card.translations[language].toLowerCase() === card.term.toLowerCase(),
  );
  if (unchangedLanguages.length >= (card.term.includes(' ') ? 1 : MIN_UNCHANGED_LANGUAGE_COUNT)) {
    causes.push(`the English term is unchanged in ${unchangedLanguages.join(', ')}`);
  }
  return causes.length > 0 ? [createFinding(card, 'untranslated', causes.join('; '))] : [];
}

function isHypoHyperPair(first: Card, second: Card): boolean {
  const [firstTerm, secondTerm] = [first.term.toLowerCase(), second.term.toLowerCase()];
  return (
    firstTerm !== secondTerm &&
    firstTerm.replace(/\bhypo/, 'hyper') === secondTerm.replace(/\bhypo/, 'hyper')
  );
}

function checkSharedTranslations(card: Card, other: Card, languages: string[]): Finding[] {
  const cause = `shares its ${languages.join(', ')} translation with ${other.topicId}/${other.id}`;
  if (isHypoHyperPair(card, other)) return [createFinding(card, 'reversed-meaning', cause)];

  const isLinked = card.synonymIds.includes(other.id) || other.synonymIds.includes(card.id);
  const isAcceptedByOtherOnly =
    'hidden-synonym' in other.acceptedWarnings && !('hidden-synonym' in card.acceptedWarnings);
  if (languages.length < MIN_SYNONYM_LANGUAGE_COUNT || isLinked || isAcceptedByOtherOnly) return [];
  return [createFinding(card, 'hidden-synonym', `${cause}; add ${other.id} to synonymIds`)];
}

export function checkTranslations(cards: Card[]): Finding[] {
  const indexes = TRANSLATION_LANGUAGES.map((language) => ({
    language,
    cardsByTranslation: groupBy(cards, (card) => card.translations[language].toLowerCase()),
  }));
  return cards.flatMap((card) => {
    const sharedLanguages = new Map<Card, string[]>();
    for (const { language, cardsByTranslation } of indexes) {
      for (const other of cardsByTranslation.get(card.translations[language].toLowerCase()) ?? []) {
        if (other.id === card.id) continue;
        sharedLanguages.set(other, [...(sharedLanguages.get(other) ?? []), language]);
      }
    }
    return [
      ...checkUntranslated(card),
      ...[...sharedLanguages].flatMap(([other, languages]) =>
        checkSharedTranslations(card, other, languages),
      ),
    ];
  });
}
