import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { SPACING } from '../../../constants/theme';
import { useLearnerStore } from '../../../context/storeHooks';
import { shouldOfferMixedStyle } from '../../../domain/session/cardFront';
import { useToday } from '../../../hooks/useStudyContext';

/** Appears on one summary only, after the learner's first week. */
export function MixedStyleOffer(): ReactElement | null {
  const { t } = useTranslation();
  const learner = useLearnerStore((state) => state.learner);
  const updateSettings = useLearnerStore((state) => state.updateSettings);
  const today = useToday();
  const [isOffered] = useState(() => shouldOfferMixedStyle(learner, today));

  useEffect(() => {
    if (isOffered) void updateSettings({ mixedStyleOffered: true });
  }, [isOffered, updateSettings]);

  if (!isOffered) return null;
  if (learner.settings.cardStyle === 'mixed')
    return <Banner icon="checkmark-circle" tone="success" message={t('summary.mixedEnabled')} />;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t('summary.mixedTitle')}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t('summary.mixedMessage')}
      </AppText>
      <Button
        variant="secondary"
        icon="shuffle"
        label={t('summary.mixedAccept')}
        onPress={() => void updateSettings({ cardStyle: 'mixed' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
