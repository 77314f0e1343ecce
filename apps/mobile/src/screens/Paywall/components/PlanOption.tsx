import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { RADII, SPACING } from '../../../constants/theme';
import { useServices } from '../../../context/AppContext';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import type { Product } from '../../../types/billing';

interface PlanOptionProps {
  product: Product;
  savingRatio?: number;
  isCurrentPlan: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  product,
  savingRatio,
  isCurrentPlan,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatPercent } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();

  const name = t(`plans.${product.type}`);
  const billingPeriod = t(`planBilling.${product.type}`);
  const savingLabel = savingRatio
    ? t('paywall.saving', { percent: formatPercent(savingRatio) })
    : undefined;
  const badgeLabel = isCurrentPlan ? t('paywall.currentPlan') : savingLabel;
  const unselectedIcon = isCurrentPlan ? 'ribbon-outline' : 'ellipse-outline';

  function handlePress(): void {
    haptics.playFeedback('selection');
    onSelect();
  }

  const icon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : unselectedIcon}
      size={isNarrowWindow ? 32 : 24}
      color={isSelected ? 'primary' : 'outline'}
    />
  );
  const nameText = (
    <AppText variant="label" style={styles.name}>
      {name}
    </AppText>
  );
  const priceText = <AppText variant="subheading">{product.displayPrice}</AppText>;
  const billingText = (
    <AppText variant="small" color="textSecondary">
      {billingPeriod}
    </AppText>
  );
  const badge = badgeLabel !== undefined && (
    <Badge label={badgeLabel} tone={isCurrentPlan ? 'success' : 'warning'} style={styles.badge} />
  );

  return (
    <Touchable
      role="radio"
      aria-label={[name, product.displayPrice, billingPeriod, badgeLabel]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled || isCurrentPlan}
      isDimmed={isDisabled}
      onPress={handlePress}
      style={[
        styles.option,
        isShortWindow && styles.compact,
        isSelected && styles.selected,
        isCurrentPlan && styles.current,
      ]}
      testID={`plan-${product.type}`}
    >
      {isNarrowWindow ? (
        <View style={styles.stack}>
          <View style={styles.titleRow}>
            {nameText}
            {icon}
          </View>
          <View style={styles.badgeRow}>
            {priceText}
            {badge}
          </View>
          {billingText}
        </View>
      ) : (
        <>
          {icon}
          <View style={styles.details}>
            <View style={styles.text}>
              <View style={styles.badgeRow}>
                {nameText}
                {badge}
              </View>
              {billingText}
            </View>
            {priceText}
          </View>
        </>
      )}
    </Touchable>
  );
}

export function PlanOptionSkeleton(): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View aria-hidden style={[styles.option, isShortWindow && styles.compact]}>
      <Icon name="ellipse" size={24} color="neutralTint" />
      <View style={styles.text}>
        <View style={[styles.skeletonLine, { width: '40%' }]} />
        <View style={[styles.skeletonLine, { width: '70%' }]} />
      </View>
      <View style={[styles.skeletonLine, { width: '18%' }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  current: { backgroundColor: colors.page },
  // A long price wraps below the plan's name.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // With `flexShrink`, Yoga ignores the `flexBasis` of a row's only flexible child.
  text: { flexGrow: 1, flexBasis: '60%' },
  stack: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  badgeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  skeletonLine: {
    height: 13,
    marginVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.neutralTint,
  },
}));
