import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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

  if (status === 'pending')
    return <Banner isAnnounced icon="time" tone="warning" message={message} />;
  const icon = tone === 'danger' ? 'alert-circle' : 'information-circle';
  return <Banner isAnnounced icon={icon} tone={tone} message={message} />;
}
