import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { FittedText } from '../../../components/common/FittedText';
import { HeroCard } from '../../../components/common/HeroCard';
import { GameArtwork } from '../../../components/games/GameArtwork';
import { SPACING } from '../../../constants/theme';
import type { GamesOverview } from '../../../domain/games/gameAccess';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

interface GameOfDayHeroProps {
  overview: GamesOverview;
  bestScore: number | undefined;
  onPlay: () => void;
}

export function GameOfDayHero({
  overview: { gameOfDay, isGameOfDayPlayed, isPremium },
  bestScore,
  onPlay,
}: GameOfDayHeroProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <HeroCard>
      <View style={styles.row}>
        <View style={styles.details}>
          <View style={styles.badges}>
            {!isPremium && <Badge tone="success" label={t('games.freeToday')} />}
            {isGameOfDayPlayed && (
              <Badge tone="success" icon="checkmark" label={t('games.played')} />
            )}
          </View>
          <FittedText role="heading" variant="heading" color="onHero">
            {t(`gameNames.${gameOfDay}`)}
          </FittedText>
          <AppText variant="small" color="onHero">
            {t('games.gameOfDay')}
          </AppText>
          {bestScore !== undefined && (
            <AppText variant="small" weight="600" color="onHero">
              {t('games.bestScore', { score: bestScore })}
            </AppText>
          )}
        </View>
        {!isNarrowWindow && <GameArtwork gameType={gameOfDay} isOnHero style={styles.artwork} />}
      </View>
      <Button
        variant="onHero"
        label={isGameOfDayPlayed ? t('games.playAgain') : t('games.play')}
        onPress={onPlay}
        testID={`open-game-${gameOfDay}`}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginBottom: SPACING.xs },
  artwork: { width: '48%', aspectRatio: 1.6, marginEnd: -SPACING.md },
});
