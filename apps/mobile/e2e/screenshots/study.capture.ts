import { chooseDevOption, finishSession, gradeCard } from '../appDriver';
import { captureFlow } from './captureFlow';

captureFlow('onboarding', { catalog: 'offline' }, async ({ page, captureScreen }) => {
  for (const step of ['language', 'role', 'exams', 'reminder']) {
    if (step === 'role') await page.getByTestId('role-option-nurse').click();
    if (step === 'exams') await page.getByRole('checkbox', { name: 'OET' }).click();
    await captureScreen(`onboarding-${step}`);
    await page.getByTestId('onboarding-continue').click();
  }
  await captureScreen('onboarding-disclaimer');
  await page.getByTestId('disclaimer-accept').click();
  await captureScreen('catalog-offline');
  await chooseDevOption(page, 'Catalog server', 'delay');
  await captureScreen('catalog-loading');
});

for (const learner of [
  'first-day',
  'six-months',
  'broken-streak',
  'back-after-three-weeks',
  'everything-learned',
] as const) {
  captureFlow(`home: ${learner}`, { learner }, ({ captureScreen }) =>
    captureScreen(`home-${learner}`),
  );
}

captureFlow('daily session', { learner: '3-learned' }, async ({ page, captureScreen }) => {
  await page.getByTestId('start-session').click();
  await captureScreen('session-introduction');
  await page.getByTestId('introduction-continue').click();
  await gradeCard(page, 'good');
  await captureScreen('session-question');
  await page.getByTestId('reveal-answer').click();
  await captureScreen('session-answer');
  await chooseDevOption(page, 'Storage', 'full');
  await page.getByTestId('grade-again').click();
  await captureScreen('session-save-failed');
  await chooseDevOption(page, 'Storage', 'normal');
  await page.getByTestId('grade-again').click();
  await finishSession(page, 'easy');
  await captureScreen('session-summary');
  await page.getByTestId('summary-done').click();
  await captureScreen('home-all-done');
  await page.getByTestId('start-session').click();
  await captureScreen('limit-reached');
});

captureFlow(
  'offline session',
  { learner: '3-learned', catalog: 'offline' },
  async ({ page, captureScreen }) => {
    await page.getByTestId('start-session').click();
    await captureScreen('session-offline');
    await page.getByTestId('know-term').click();
    await page.getByTestId('navigation-close').click();
    await captureScreen('home-in-progress-offline');
  },
);
