import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { DirectionView } from '../../components/common/DirectionView';
import { SheetPanel } from '../../components/common/SheetPanel';
import { StateIllustration } from '../../components/common/StateIllustration';
import { FREE_DAILY_NEW_TERM_LIMIT } from '../../constants/study';
import { getNewTermAllowance } from '../../domain/dailyLimit';
import { getStudyPlan } from '../../domain/session/studyPlan';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStudyContext, useToday } from '../../hooks/useStudyContext';
import type { RootScreenProps } from '../../types/navigation';

export function LimitReachedScreen({ navigation }: RootScreenProps<'LimitReached'>): ReactElement {
  const { t } = useTranslation();
  const context = useStudyContext();
  const { hasCards } = getStudyPlan(context);
  const hasAllowance = getNewTermAllowance(context.learner, useToday()) > 0;
  const isShortWindow = useIsShortWindow();

  // The limit ends at midnight and when the store reports a purchase.
  useEffect(() => {
    if (hasAllowance) navigation.goBack();
  }, [hasAllowance, navigation]);

  const footer = (
    <>
      <Button
        icon="sparkles"
        label={t('limit.getPremium')}
        onPress={() => navigation.replace('Paywall')}
        testID="limit-premium"
      />
      {hasCards ? (
        <Button
          variant="secondary"
          label={t('limit.reviewsOnly')}
          onPress={() => navigation.replace('Session', {})}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('limit.waitUntilTomorrow')}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <DirectionView style={styles.container}>
      <SheetPanel title={t('limit.title')} onClose={() => navigation.goBack()} footer={footer}>
        {!isShortWindow && <StateIllustration icon="moon" />}
        <AppText color="textSecondary">
          {t('limit.message', { limit: FREE_DAILY_NEW_TERM_LIMIT })}
        </AppText>
        {hasCards ? (
          <Banner icon="repeat" tone="primary" message={t('limit.reviewsAvailable')} />
        ) : (
          <Banner icon="checkmark-circle" tone="success" message={t('limit.nothingToReview')} />
        )}
      </SheetPanel>
    </DirectionView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
