import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Touchable } from '../../../components/common/Touchable';
import { GameArtwork } from '../../../components/games/GameArtwork';
import { SPACING } from '../../../constants/theme';
import { useGamesOverview } from '../../../hooks/useGamesOverview';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useOpenGame } from '../../../hooks/useOpenGame';

export function GameOfDayCard(): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const overview = useGamesOverview();
  const openGame = useOpenGame(overview);
  const { gameOfDay, isGameOfDayPlayed, isPremium, missingTermCount } = overview;

  return (
    <Touchable onPress={() => openGame(gameOfDay)} testID="home-game-of-day">
      <Card style={styles.card}>
        {!isNarrowWindow && <GameArtwork gameType={gameOfDay} style={styles.artwork} />}
        <View style={styles.details}>
          <View style={styles.titles}>
            <AppText variant="caption" color="textSecondary">
              {t('games.gameOfDay')}
            </AppText>
            <AppText variant="label">{t(`gameNames.${gameOfDay}`)}</AppText>
            {missingTermCount > 0 && (
              <AppText variant="small" color="textSecondary">
                {t('games.learnMore', { count: missingTermCount })}
              </AppText>
            )}
          </View>
          {isGameOfDayPlayed && <Badge tone="success" icon="checkmark" label={t('games.played')} />}
          {!isGameOfDayPlayed && !isPremium && missingTermCount === 0 && (
            <Badge tone="success" label={t('games.free')} />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  artwork: { width: 100, height: 68 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  titles: { flexShrink: 1 },
});
