import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { DisclaimerPoints } from '../../../components/settings/DisclaimerPoints';
import { ExamPicker } from '../../../components/settings/ExamPicker';
import { LanguagePicker } from '../../../components/settings/LanguagePicker';
import { RolePicker } from '../../../components/settings/RolePicker';
import { TimePicker } from '../../../components/settings/TimePicker';
import { useLearnerStore, useSetting } from '../../../context/storeHooks';
import type { OnboardingStep, OnboardingValues } from '../hooks/useOnboarding';

interface StepFieldsProps {
  step: OnboardingStep;
  control: Control<OnboardingValues>;
}

export function StepFields({ step, control }: StepFieldsProps): ReactElement {
  const uiLanguage = useSetting('uiLanguage');
  const updateSettings = useLearnerStore((state) => state.updateSettings);

  switch (step) {
    case 'language':
      // Saved at once instead of with the form, so that the interface switches.
      return (
        <LanguagePicker
          value={uiLanguage}
          onChange={(code) => void updateSettings({ uiLanguage: code, translationLanguage: code })}
        />
      );
    case 'role':
      return (
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
        />
      );
    case 'exams':
      return (
        <Controller
          control={control}
          name="exams"
          render={({ field }) => <ExamPicker value={field.value} onChange={field.onChange} />}
        />
      );
    case 'reminder':
      return (
        <Controller
          control={control}
          name="reminderTime"
          render={({ field }) => <TimePicker value={field.value} onChange={field.onChange} />}
        />
      );
    case 'disclaimer':
      return <DisclaimerPoints />;
  }
}
