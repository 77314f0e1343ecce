import { useEffect, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { BackHandler } from 'react-native';

import { useLearnerStore, useReminderStore, useSetting } from '../../../context/storeHooks';
import type { Settings } from '../../../types/learner';

export const ONBOARDING_STEPS = ['language', 'role', 'exams', 'reminder', 'disclaimer'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
export type OnboardingValues = Pick<Settings, 'role' | 'exams' | 'reminderTime' | 'remindersOn'>;

interface Onboarding {
  step: OnboardingStep;
  stepIndex: number;
  control: Control<OnboardingValues>;
  canContinue: boolean;
  isSubmitting: boolean;
  goToPreviousStep: () => void;
  goToNextStep: () => void;
  chooseReminders: (remindersOn: boolean) => void;
  completeOnboarding: () => void;
}

export function useOnboarding(): Onboarding {
  const updateSettings = useLearnerStore((state) => state.updateSettings);
  const requestPermission = useReminderStore((state) => state.requestPermission);
  const reminderTime = useSetting('reminderTime');
  const [stepIndex, setStepIndex] = useState(0);
  const { control, handleSubmit, setValue, formState } = useForm<OnboardingValues>({
    defaultValues: { exams: [], reminderTime, remindersOn: true },
  });
  const role = useWatch({ control, name: 'role' });
  const step = ONBOARDING_STEPS[stepIndex] ?? 'language';

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  async function saveSettings(values: OnboardingValues): Promise<void> {
    const remindersOn = values.remindersOn && (await requestPermission());
    await updateSettings({ ...values, remindersOn, disclaimerAccepted: true });
  }

  return {
    step,
    stepIndex,
    control,
    canContinue: step !== 'role' || role !== undefined,
    isSubmitting: formState.isSubmitting,
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
    goToNextStep: () => setStepIndex(stepIndex + 1),
    chooseReminders(remindersOn) {
      setValue('remindersOn', remindersOn);
      setStepIndex(stepIndex + 1);
    },
    completeOnboarding: () => void handleSubmit(saveSettings)(),
  };
}
