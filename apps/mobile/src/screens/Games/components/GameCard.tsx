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
import type { GameAccess } from '../../../domain/games/gameAccess';
import type { GameType } from '../../../types/learner';

interface StatusLineProps {
  icon: IconName;
  text: string;
}

function StatusLine({ icon, text }: StatusLineProps): ReactElement {
  return (
    <View style={styles.statusLine}>
      <Icon name={icon} size={13} />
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
  return (
    <Touchable
      disabled={access === 'tooFewTerms'}
      onPress={onPress}
      style={styles.touchable}
      testID={`open-game-${gameType}`}
    >
      <Card style={styles.card}>
        <GameArtwork gameType={gameType} style={styles.artwork} />
        <View style={styles.details}>
          <FittedText variant="small" weight="700">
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
  touchable: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  artwork: { height: 100 },
  details: { gap: 2, paddingHorizontal: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusText: { flexShrink: 1 },
});
