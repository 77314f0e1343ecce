import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../../components/common/Banner';
import { createBillingNotice } from '../../../stores/billingStore';
import type { ReportedBillingStatus } from '../../../types/billing';

interface BillingStatusBannerProps {
  status: ReportedBillingStatus;
}

export function BillingStatusBanner({ status }: BillingStatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const { messageKey, tone } = createBillingNotice(status);
  const message = t(messageKey);

  // iOS has no live regions.
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);

  if (status === 'pending') return <Banner icon="time" tone="warning" message={message} />;
  const icon = tone === 'danger' ? 'alert-circle' : 'information-circle';
  return <Banner icon={icon} tone={tone} message={message} />;
}
