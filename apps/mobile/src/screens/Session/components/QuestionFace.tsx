import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ExampleText } from '../../../components/cards/ExampleText';
import {
  AudioOfflineNote,
  PronunciationButtons,
} from '../../../components/cards/PronunciationButtons';
import { TermHeading } from '../../../components/cards/TermHeading';
import { TermPicture } from '../../../components/cards/TermPicture';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { FittedText } from '../../../components/common/FittedText';
import { StateIllustration } from '../../../components/common/StateIllustration';
import { RADII, SPACING } from '../../../constants/theme';
import { useUiLanguage } from '../../../context/AppearanceContext';
import { useSetting } from '../../../context/storeHooks';
import {
  type CardFront,
  createFirstLetterHint,
  getRecallMeaning,
} from '../../../domain/session/cardFront';
import { createStyles } from '../../../hooks/createStyles';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useScreenReaderFocus } from '../../../hooks/useScreenReaderFocus';
import type { Term } from '../../../types/catalog';

const FRONT_ICONS = { recall: 'mic', listen: 'headset', context: 'chatbubbles' } as const;

interface TermProps {
  term: Term;
}

function QuestionPicture({ term }: TermProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const maxWidth = height * (useIsShortWindow() ? 0.3 : 0.42);
  // Yoga applies `aspectRatio` before `maxWidth`, so they must be on different views.
  return (
    <View style={[styles.picture, { maxWidth }]}>
      <TermPicture term={term} />
    </View>
  );
}

function RecallPrompt({ term }: TermProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const uiLanguage = useUiLanguage();
  const meaning = getRecallMeaning(term, useSetting('translationLanguage'));
  return (
    <>
      <FittedText
        variant={meaning.language === 'en' ? 'subheading' : 'title'}
        color="primary"
        language={meaning.language}
        align="center"
      >
        {meaning.text}
      </FittedText>
      <AppText
        aria-label={t('session.startsWith', { letter: term.term.charAt(0) })}
        accessibilityLanguage={uiLanguage}
        variant="subheading"
        weight="600"
        color="textSecondary"
        language="en"
        align="center"
        style={styles.hint}
      >
        {createFirstLetterHint(term.term)}
      </AppText>
    </>
  );
}

interface QuestionFaceProps extends TermProps {
  front: CardFront;
  onDisableListening: () => void;
}

export function QuestionFace({ term, front, onDisableListening }: QuestionFaceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();
  const focusRef = useScreenReaderFocus<View>();
  const { kind } = front;
  const hasPicture = kind === 'standard' || kind === 'recall';
  const audioButtons = <PronunciationButtons term={term} diameter={isShortWindow ? 48 : 60} />;

  return (
    <View style={styles.face} testID={`card-front-${kind}`}>
      {kind !== 'standard' && (
        <View ref={focusRef} accessible style={styles.centered}>
          <Badge
            icon={isNarrowWindow ? undefined : FRONT_ICONS[kind]}
            label={t(`cardFronts.${kind}`)}
          />
        </View>
      )}
      {hasPicture && <QuestionPicture term={term} />}
      <View style={styles.prompt}>
        {!hasPicture && !isShortWindow && <StateIllustration icon={FRONT_ICONS[kind]} />}
        {kind === 'standard' && (
          <>
            <TermHeading term={term} size="large">
              {isNarrowWindow && audioButtons}
            </TermHeading>
            {!isNarrowWindow && audioButtons}
            <AudioOfflineNote term={term} align="center" />
          </>
        )}
        {kind === 'recall' && <RecallPrompt term={term} />}
        {kind === 'listen' && (
          <>
            <PronunciationButtons term={term} diameter={84} />
            <Button
              variant="text"
              icon="volume-mute-outline"
              label={t('session.cannotListen')}
              onPress={onDisableListening}
            />
          </>
        )}
        {front.kind === 'context' && (
          <View style={!isNarrowWindow && styles.sentence}>
            <ExampleText
              example={front.example}
              isTermHidden
              fontSize={isNarrowWindow ? undefined : 20}
            />
          </View>
        )}
      </View>
      <AppText variant="small" color="textSecondary" align="center">
        {t(`cardPrompts.${kind}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  face: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.sm },
  centered: { alignSelf: 'center' },
  picture: { width: '100%', alignSelf: 'center' },
  prompt: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  hint: { letterSpacing: 3 },
  sentence: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.neutralTint },
}));
