import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { useLearnerStore } from '../../../context/storeHooks';
import { isSubscription } from '../../../domain/billing/products';
import type { Product } from '../../../types/billing';

interface PurchaseTermsProps {
  product: Product;
}

export function PurchaseTerms({ product }: PurchaseTermsProps): ReactElement {
  const { t } = useTranslation();
  const currentType = useLearnerStore((state) => state.learner.entitlement.productType);
  const keepsSubscription = product.type === 'lifetime' && isSubscription(currentType);

  return (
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
  );
}
