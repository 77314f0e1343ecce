import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useBillingStore, useLearnerStore, useNoticeStore } from '../../../context/storeHooks';
import { type BillingState, createBillingNotice } from '../../../stores/billingStore';
import type { BillingStatus, Product, ReportedBillingStatus } from '../../../types/billing';

interface Checkout extends Pick<BillingState, 'activeOperation'> {
  /** The status of the last operation, unless it succeeded or was cancelled. */
  bannerStatus?: ReportedBillingStatus;
  startPurchase: (product: Product) => void;
  startRestore: () => void;
}

/** Runs the Paywall's operations, and closes the Paywall when one succeeds or Premium starts. */
export function useCheckout(): Checkout {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const { activeOperation, purchaseProduct, restorePurchases } = useBillingStore((state) => state);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const isPremium = useLearnerStore((state) => state.learner.entitlement.premium);
  const [wasPremium] = useState(isPremium);
  const [status, setStatus] = useState<BillingStatus | 'inProgress'>();
  const isClosedRef = useRef(false);

  const reportedStatus = status === 'inProgress' || status === 'cancelled' ? undefined : status;

  function getSuccessStatus(): ReportedBillingStatus | undefined {
    if (status === 'inProgress') return undefined;
    if (reportedStatus && createBillingNotice(reportedStatus).tone === 'success') {
      return reportedStatus;
    }
    // An approved pending purchase arrives through the store listener.
    return isPremium && !wasPremium ? 'purchased' : undefined;
  }

  const successStatus = getSuccessStatus();

  useEffect(() => {
    if (!successStatus || !isFocused || isClosedRef.current) return;
    isClosedRef.current = true;
    haptics.playFeedback('success');
    showNotice(createBillingNotice(successStatus));
    navigation.goBack();
  }, [successStatus, isFocused, haptics, showNotice, navigation]);

  async function trackOperation(operation: Promise<BillingStatus>): Promise<void> {
    setStatus('inProgress');
    setStatus(await operation);
  }

  return {
    activeOperation,
    bannerStatus: successStatus ? undefined : reportedStatus,
    startPurchase: (product) => void trackOperation(purchaseProduct(product)),
    startRestore: () => void trackOperation(restorePurchases()),
  };
}
