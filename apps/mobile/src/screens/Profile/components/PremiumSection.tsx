import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/HeroCard';
import { Icon } from '../../../components/common/Icon';
import { TextLink } from '../../../components/common/TextLink';
import { SPACING } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useServices } from '../../../context/AppContext';
import { useBillingStore, useLearnerStore, useNoticeStore } from '../../../context/storeHooks';
import { isSubscription } from '../../../domain/billing/products';
import { toLocalDate } from '../../../domain/localDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useStudyContext';
import { createBillingNotice } from '../../../stores/billingStore';

function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { premium, productType, expiresAt } = useLearnerStore((state) => state.learner.entitlement);
  const planName = productType ? t(`planNames.${productType}`) : t('premium.title');

  function getDescription(): string {
    if (!premium) return t('premium.upgradeMessage');
    // A cached `expiresAt` is in the past after a renewal that the device has not received.
    if (!expiresAt || toLocalDate(expiresAt) < today) return t('premium.activeMessage');
    const date = formatDate(toLocalDate(expiresAt), { dateStyle: 'long' });
    return t('premium.periodEnd', { date });
  }

  return (
    <HeroCard>
      <View style={styles.header}>
        <View style={styles.text}>
          {premium ? (
            <Badge tone="warning" icon="checkmark-circle" label={t('premium.active')} />
          ) : (
            <Badge label={t('premium.freePlan')} />
          )}
          <AppText role="heading" variant="subheading" fontSize={20} color="onHero">
            {premium ? planName : t('premium.upgradeTitle')}
          </AppText>
          <AppText variant="small" color="onHero">
            {getDescription()}
          </AppText>
        </View>
        {!isNarrowWindow && <Icon name="sparkles" size={36} color="onHeroFaint" />}
      </View>
      {(!premium || isSubscription(productType)) && (
        <Button
          variant="onHero"
          label={premium ? t('premium.changePlan') : t('limit.getPremium')}
          onPress={() => navigation.navigate('Paywall')}
          testID="open-paywall"
        />
      )}
    </HeroCard>
  );
}

export function PremiumSection(): ReactElement {
  const { t } = useTranslation();
  const { billing, device } = useServices();
  const isPremium = useLearnerStore((state) => state.learner.entitlement.premium);
  const activeOperation = useBillingStore((state) => state.activeOperation);
  const restorePurchases = useBillingStore((state) => state.restorePurchases);
  const showNotice = useNoticeStore((state) => state.showNotice);

  async function handleRestore(): Promise<void> {
    const status = await restorePurchases();
    if (status !== 'cancelled') showNotice(createBillingNotice(status));
  }

  function openSubscriptionPage(): void {
    device
      .openUrl(billing.subscriptionManagementUrl)
      .catch(() => showNotice({ messageKey: 'premium.storePageFailed', tone: 'danger' }));
  }

  return (
    <View style={styles.section} testID="premium-section">
      <PlanCard />
      <View style={styles.links}>
        {isPremium && (
          <TextLink label={t('premium.manageSubscriptions')} onPress={openSubscriptionPage} />
        )}
        <TextLink
          label={activeOperation === 'restore' ? t('premium.restoring') : t('premium.restore')}
          isDisabled={activeOperation !== undefined}
          onPress={() => void handleRestore()}
          testID="profile-restore"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the empty part of the links' touch targets.
  section: { gap: SPACING.xs, marginBottom: -SPACING.md },
  header: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.lg,
  },
});
