import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '../../components/common/PageTitle';
import { Screen } from '../../components/common/Screen';
import { AboutSection } from './components/AboutSection';
import { AudioSection } from './components/AudioSection';
import { DataSection } from './components/DataSection';
import { DisplaySection } from './components/DisplaySection';
import { PremiumSection } from './components/PremiumSection';
import { ProgressSummary } from './components/ProgressSummary';
import { ReminderSection } from './components/ReminderSection';
import { StudySection } from './components/StudySection';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="profile-screen">
      <PageTitle title={t('tabs.profile')} />
      <PremiumSection />
      <ProgressSummary />
      <StudySection />
      <ReminderSection />
      <DisplaySection />
      <AudioSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
