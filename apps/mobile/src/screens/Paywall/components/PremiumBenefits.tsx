import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/common/AppText';
import { FittedText } from '../../../components/common/FittedText';
import { Icon } from '../../../components/common/Icon';
import { PictureFan } from '../../../components/common/PictureFan';
import { SPACING } from '../../../constants/theme';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';

const BENEFITS = ['noLimit', 'allGames'] as const;

/** Below this safe-area height, the pictures push the last plan out of the viewport. */
const MINIMUM_HEIGHT_FOR_PICTURES = 730;

export function PremiumBenefits(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const showsPictures = (height - top - bottom) / fontScale >= MINIMUM_HEIGHT_FOR_PICTURES;

  return (
    <View style={[styles.container, { gap: isShortWindow ? SPACING.sm : SPACING.lg }]}>
      {showsPictures && <PictureFan pictures={['bronchoscopy', 'triage', 'nephrectomy']} />}
      <FittedText
        role="heading"
        variant={isShortWindow ? 'heading' : 'title'}
        language="en"
        align="center"
      >
        {t('premium.title')}
      </FittedText>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkmark-circle" size={20} color="complete" />
            <AppText variant={isShortWindow ? 'small' : 'body'} style={styles.benefitText}>
              {t(`premium.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  benefits: { alignSelf: 'center', maxWidth: '100%', gap: 6 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  benefitText: { flexShrink: 1 },
});
