import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FittedText } from '../../../components/common/FittedText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { GameArtwork } from '../../../components/games/GameArtwork';
import { SPACING } from '../../../constants/theme';
import { useFontScale } from '../../../context/AppearanceContext';
import { clampFontScale } from '../../../domain/games/boardLayout';
import type { GameAccess } from '../../../domain/games/gameAccess';
import type { GameType } from '../../../types/learner';

const CARD_MINIMUM_WIDTH = 120;

interface StatusLineProps {
  icon: IconName;
  text: string;
}

function StatusLine({ icon, text }: StatusLineProps): ReactElement {
  const iconSize = 13 * clampFontScale(useFontScale());
  return (
    <View style={styles.statusLine}>
      <Icon name={icon} size={iconSize} />
      <AppText variant="caption" weight="400" color="textSecondary" style={styles.statusText}>
        {text}
      </AppText>
    </View>
  );
}

interface GameCardProps {
  gameType: GameType;
  access: GameAccess;
  bestScore: number | undefined;
  onPress: () => void;
}

export function GameCard({ gameType, access, bestScore, onPress }: GameCardProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const isDisabled = access === 'tooFewTerms';
  return (
    <Touchable
      disabled={isDisabled}
      isDimmed={false}
      onPress={onPress}
      style={[styles.touchable, { flexBasis: CARD_MINIMUM_WIDTH * fontScale }]}
      testID={`open-game-${gameType}`}
    >
      <Card style={styles.card}>
        <View style={isDisabled && styles.dimmed}>
          <GameArtwork gameType={gameType} style={styles.artwork} />
        </View>
        <View style={styles.details}>
          <FittedText variant="small" weight="700" color={isDisabled ? 'textSecondary' : 'text'}>
            {t(`gameNames.${gameType}`)}
          </FittedText>
          {access === 'premiumRequired' && (
            <StatusLine icon="lock-closed" text={t('games.premium')} />
          )}
          {bestScore !== undefined && (
            <StatusLine icon="trophy" text={t('games.bestScore', { score: bestScore })} />
          )}
          {bestScore === undefined && access === 'open' && (
            <StatusLine icon="trophy-outline" text={t('games.notPlayed')} />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  card: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  artwork: { height: 100 },
  dimmed: { opacity: 0.55 },
  details: { gap: 2, paddingHorizontal: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusText: { flexShrink: 1 },
});
