import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { ONBOARDING_STEPS } from '../hooks/useOnboarding';

interface StepIndicatorProps {
  stepIndex: number;
  onBack: () => void;
}

export function StepIndicator({ stepIndex, onBack }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stepIndex > 0 && (
        <IconButton
          icon="chevron-back"
          color="text"
          label={t('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', {
          current: stepIndex + 1,
          total: ONBOARDING_STEPS.length,
        })}
        style={styles.segments}
      >
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { height: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  backButton: { marginStart: -SPACING.md },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
}));
