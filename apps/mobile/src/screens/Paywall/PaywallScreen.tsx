import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { StateView } from '../../components/common/StateView';
import { TextLink } from '../../components/common/TextLink';
import { PRODUCT_TYPES } from '../../constants/study';
import { SPACING } from '../../constants/theme';
import { MAXIMUM_FIXED_AREA_FONT_SCALE } from '../../constants/typography';
import { useFontScale } from '../../context/AppearanceContext';
import { useLearnerStore } from '../../context/storeHooks';
import { getYearlySavingRatio } from '../../domain/billing/products';
import type { ProductType } from '../../types/billing';
import { BillingStatusBanner } from './components/BillingStatusBanner';
import { DocumentLinks } from './components/DocumentLinks';
import { PlanOption, PlanOptionSkeleton } from './components/PlanOption';
import { PremiumBenefits } from './components/PremiumBenefits';
import { PurchaseTerms } from './components/PurchaseTerms';
import { useCheckout } from './hooks/useCheckout';
import { useProducts } from './hooks/useProducts';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const areLinksInFooter = useFontScale() <= MAXIMUM_FIXED_AREA_FONT_SCALE;
  const { products, reloadProducts } = useProducts();
  const { activeOperation, bannerStatus, startPurchase, startRestore } = useCheckout();
  const entitlement = useLearnerStore((state) => state.learner.entitlement);
  // Read on mount, so that a purchase does not move the selection during the closing transition.
  const [currentType] = useState(entitlement.productType);
  const [selectedType, setSelectedType] = useState<ProductType>();

  const purchasableProducts = products?.filter(({ type }) => type !== currentType) ?? [];
  const selectedProduct =
    purchasableProducts.find(({ type }) => type === selectedType) ?? purchasableProducts[0];
  const isUnavailable = products !== undefined && !selectedProduct;

  function renderMainButton(): ReactElement {
    if (isUnavailable)
      return <Button icon="refresh" label={t('common.retry')} onPress={reloadProducts} />;
    const isLoading = !products || activeOperation === 'purchase';
    const loadingLabel = products ? t('paywall.purchasing') : t('paywall.loading');
    return (
      <Button
        label={isLoading ? loadingLabel : t('common.continue')}
        isLoading={isLoading}
        isDisabled={activeOperation !== undefined}
        onPress={() => selectedProduct && startPurchase(selectedProduct)}
        testID="paywall-purchase"
      />
    );
  }

  function renderPlans(): ReactElement[] {
    if (!products) return PRODUCT_TYPES.map((type) => <PlanOptionSkeleton key={type} />);
    return products.map((product) => (
      <PlanOption
        key={product.id}
        product={product}
        savingRatio={product.type === 'yearly' ? getYearlySavingRatio(products) : undefined}
        isCurrentPlan={product.type === currentType}
        isSelected={product === selectedProduct}
        isDisabled={activeOperation !== undefined && product !== selectedProduct}
        onSelect={() => setSelectedType(product.type)}
      />
    ));
  }

  const header = (
    <NavigationBar leadingAction="close">
      <TextLink
        label={activeOperation === 'restore' ? t('premium.restoring') : t('premium.restore')}
        isDisabled={activeOperation !== undefined}
        onPress={startRestore}
        testID="paywall-restore"
      />
    </NavigationBar>
  );
  const footer = (
    <>
      {renderMainButton()}
      <View style={areLinksInFooter && styles.termsWithLinks}>
        {selectedProduct && <PurchaseTerms product={selectedProduct} />}
        {areLinksInFooter && <DocumentLinks />}
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false} testID="paywall">
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {isUnavailable ? (
          <StateView
            icon="cloud-offline"
            title={t('paywall.unavailableTitle')}
            message={t('paywall.unavailableMessage')}
          />
        ) : (
          <>
            <PremiumBenefits />
            <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
              {renderPlans()}
            </View>
          </>
        )}
        {!areLinksInFooter && <DocumentLinks />}
        {bannerStatus && (
          <View onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}>
            <BillingStatusBanner status={bannerStatus} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  plans: { gap: 10 },
  // `minHeight` reserves the line of the renewal terms while the products load.
  termsWithLinks: { minHeight: 64, justifyContent: 'flex-end', marginBottom: -SPACING.md },
});
