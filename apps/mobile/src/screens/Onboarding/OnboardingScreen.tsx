import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { PageTitle } from '../../components/common/PageTitle';
import { type FanPictures, PictureFan } from '../../components/common/PictureFan';
import { Screen } from '../../components/common/Screen';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTapGuard } from '../../hooks/useTapGuard';
import { StepFields } from './components/StepFields';
import { StepIndicator } from './components/StepIndicator';
import { type OnboardingStep, useOnboarding } from './hooks/useOnboarding';

const STEP_PICTURES: Record<OnboardingStep, FanPictures> = {
  language: ['hypertension', 'handover', 'suture'],
  role: ['prognosis', 'triage', 'handover'],
  exams: ['bronchoscopy', 'prognosis', 'nephrectomy'],
  reminder: ['tachycardia', 'twiceDaily', 'hypertension'],
  disclaimer: ['dischargeSummary', 'informedConsent', 'tachycardia'],
};

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { step, stepIndex, ...onboarding } = useOnboarding();
  const { isActive, runGuarded } = useTapGuard();
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();
  const continueStep =
    step === 'reminder' ? () => onboarding.chooseReminders(true) : onboarding.goToNextStep;

  const footer =
    step === 'disclaimer' ? (
      <Button
        label={t('onboarding.accept')}
        isLoading={onboarding.isSubmitting}
        onPress={() => runGuarded(onboarding.completeOnboarding)}
        testID="disclaimer-accept"
      />
    ) : (
      <>
        {step === 'reminder' && (
          <Button
            variant={isNarrowWindow ? 'secondary' : 'text'}
            label={t('onboarding.noReminders')}
            onPress={() => runGuarded(() => onboarding.chooseReminders(false))}
          />
        )}
        <Button
          label={t('common.continue')}
          isDisabled={!onboarding.canContinue}
          onPress={() => runGuarded(continueStep)}
          testID="onboarding-continue"
        />
      </>
    );

  return (
    <Screen
      key={step}
      isInert={isActive}
      header={<StepIndicator stepIndex={stepIndex} onBack={onboarding.goToPreviousStep} />}
      footer={footer}
    >
      {!isShortWindow && <PictureFan pictures={STEP_PICTURES[step]} />}
      <PageTitle
        variant={isShortWindow ? 'heading' : 'title'}
        title={t(`onboarding.${step}Title`)}
        subtitle={t(`onboarding.${step}Subtitle`)}
      />
      <StepFields step={step} control={onboarding.control} />
    </Screen>
  );
}
