import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { TextLink } from '../../../components/common/TextLink';
import { SPACING } from '../../../constants/theme';
import { useLearnerStore } from '../../../context/storeHooks';
import { isSubscription } from '../../../domain/billing/products';
import type { Product } from '../../../types/billing';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

interface PurchaseTermsProps {
  product?: Product;
}

export function PurchaseTerms({ product }: PurchaseTermsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentType = useLearnerStore((state) => state.learner.entitlement.productType);
  const keepsSubscription = product?.type === 'lifetime' && isSubscription(currentType);

  return (
    <View style={styles.container}>
      {product && (
        <AppText
          variant="caption"
          weight={keepsSubscription ? '600' : '400'}
          color={keepsSubscription ? 'warning' : 'textSecondary'}
          align="center"
        >
          {t(`planTerms.${keepsSubscription ? 'lifetimeWithSubscription' : product.type}`, {
            price: product.displayPrice,
          })}
        </AppText>
      )}
      <View style={styles.links}>
        {DOCUMENT_NAMES.map((name) => (
          <TextLink
            key={name}
            label={t(`paywall.${name}`)}
            onPress={() => navigation.navigate('Document', { name })}
            testID={`paywall-${name}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `minHeight` reserves the line of the renewal terms while the products load.
  container: { minHeight: 64, justifyContent: 'flex-end', marginBottom: -SPACING.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
  },
});
