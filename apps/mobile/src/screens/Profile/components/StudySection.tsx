import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamSheet } from '../../../components/settings/ExamSheet';
import { OptionPicker } from '../../../components/settings/OptionPicker';
import { RolePicker } from '../../../components/settings/RolePicker';
import { CARD_STYLES, DAILY_GOALS_MIN } from '../../../constants/study';
import { useLearnerStore } from '../../../context/storeHooks';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';
import { SheetRow } from './SettingsRows';

const GOAL_ICONS = { 10: 'cafe', 20: 'walk', 30: 'rocket' } as const;
const CARD_STYLE_ICONS = { standard: 'albums', mixed: 'shuffle' } as const;

export function StudySection(): ReactElement {
  const { t } = useTranslation();
  const { dailyGoalMin, cardStyle, role, exams } = useLearnerStore(
    (state) => state.learner.settings,
  );
  const hasExams = exams.length > 0;

  return (
    <SettingsGroup title={t('profile.studyGroup')}>
      <ChoiceRow
        settingName="dailyGoalMin"
        icon="flag"
        label={t('profile.dailyGoal')}
        value={t('profile.goalMinutes', { count: dailyGoalMin })}
        hint={t('profile.dailyGoalHint')}
        renderPicker={(pickerProps) => (
          <OptionPicker
            {...pickerProps}
            options={DAILY_GOALS_MIN}
            describeOption={(minutes) => ({
              icon: GOAL_ICONS[minutes],
              label: t('profile.goalMinutes', { count: minutes }),
              description: t(`dailyGoals.minutes${minutes}`),
            })}
          />
        )}
      />
      <ChoiceRow
        settingName="cardStyle"
        icon="albums"
        label={t('profile.cardStyle')}
        value={t(`cardStyles.${cardStyle}`)}
        hint={t('profile.cardStyleHint')}
        renderPicker={(pickerProps) => (
          <OptionPicker
            {...pickerProps}
            options={CARD_STYLES}
            describeOption={(style) => ({
              icon: CARD_STYLE_ICONS[style],
              label: t(`cardStyles.${style}`),
              description: t(`cardStyleDescriptions.${style}`),
            })}
          />
        )}
      />
      <ChoiceRow
        settingName="role"
        icon="person"
        label={t('profile.role')}
        value={t(`roles.${role}`)}
        hint={t('onboarding.roleSubtitle')}
        renderPicker={(pickerProps) => <RolePicker {...pickerProps} />}
      />
      <SheetRow
        icon="school"
        label={t('profile.exams')}
        value={hasExams ? exams.join(', ') : t('profile.noExams')}
        valueLanguage={hasExams ? 'en' : undefined}
        renderSheet={(closeSheet) => <ExamSheet onClose={closeSheet} />}
        testID="setting-exams"
      />
    </SettingsGroup>
  );
}
