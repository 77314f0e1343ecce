import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TERM_STATUS_TONES } from '../../../components/cards/TermStatusBadge';
import { Banner } from '../../../components/common/Banner';
import type { IconName } from '../../../components/common/Icon';
import { getTermStatus } from '../../../domain/cardQueries';
import { toLocalDate } from '../../../domain/localDate';
import { getReviewTiming, type ReviewTiming } from '../../../domain/nextReview';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useStudyContext';
import type { CardProgress } from '../../../types/learner';

const TIMING_ICONS: Record<ReviewTiming, IconName> = {
  pending: 'checkmark-circle',
  nextSession: 'repeat',
  dueToday: 'today-outline',
  dueTomorrow: 'calendar-outline',
  dueLater: 'calendar-outline',
};

interface ReviewBannerProps {
  card: CardProgress;
}

export function ReviewBanner({ card }: ReviewBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const timing = getReviewTiming(card, useToday());
  const date = formatDate(toLocalDate(card.dueAt), {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return (
    <Banner
      icon={TIMING_ICONS[timing]}
      tone={TERM_STATUS_TONES[getTermStatus(card)]}
      message={t(`termDetail.${timing}`, { date })}
    />
  );
}
