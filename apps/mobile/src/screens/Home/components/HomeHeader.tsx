import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { FittedText } from '../../../components/common/FittedText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import { toLocalDate } from '../../../domain/localDate';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

interface HomeHeaderProps {
  now: Date;
  streakLength: number;
}

export function HomeHeader({ now, streakLength }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatNumber } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const hasStreak = streakLength > 0;
  const nameStyle = isNarrowWindow ? 'short' : 'long';
  const greeting = (
    <FittedText role="heading" variant="title">
      {t(`home.${getDayPeriod(now.getHours())}`)}
    </FittedText>
  );

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="small" color="textSecondary">
            {formatDate(toLocalDate(now), { weekday: nameStyle, day: 'numeric', month: nameStyle })}
          </AppText>
          {!isNarrowWindow && greeting}
        </View>
        <Touchable
          aria-label={t('common.streak', { count: streakLength })}
          accessibilityHint={t('home.streakHint')}
          onPress={() => navigation.navigate('Progress')}
          style={[styles.streak, hasStreak && styles.activeStreak]}
        >
          <Icon
            name={hasStreak ? 'flame' : 'flame-outline'}
            size={20}
            color={hasStreak ? 'flame' : 'neutral'}
          />
          <AppText
            variant="label"
            weight="700"
            color={hasStreak ? 'warning' : 'neutral'}
            testID="streak-count"
          >
            {formatNumber(streakLength)}
          </AppText>
        </Touchable>
      </View>
      {isNarrowWindow && greeting}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  streak: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.neutralTint,
  },
  activeStreak: { backgroundColor: colors.warningTint },
}));
