import { chooseDevOption, finishSession, gradeCard } from '../appDriver';
import { captureFlow } from './captureFlow';

captureFlow('onboarding', { catalog: 'offline' }, async ({ page, captureScreen }) => {
  for (const step of ['language', 'role', 'exams', 'reminder']) {
    if (step === 'role') await page.getByTestId('role-option-nurse').click();
    if (step === 'exams') await page.getByRole('checkbox', { name: 'OET' }).click();
    // Playwright scrolls while it retries a click during the double-tap guard.
    await page.getByRole('heading').scrollIntoViewIfNeeded();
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

captureFlow('longest cards', { learner: 'longest-texts' }, async ({ page, captureScreen }) => {
  await page.getByTestId('start-session').click();
  await page.getByTestId('know-term').click();
  for (const cardNumber of [1, 2, 3, 4, 5, 6, 7]) {
    await page.getByTestId('reveal-answer').click();
    await captureScreen(`session-longest-${cardNumber}`);
    await page.getByTestId('grade-good').click();
  }
  await finishSession(page, 'easy');
  await captureScreen('session-summary-mixed-offer');
});

captureFlow(
  'mixed cards',
  { learner: 'premium', cardStyle: 'mixed' },
  async ({ page, captureScreen }) => {
    const remainingFronts = new Set([
      'card-front-recall',
      'card-front-listen',
      'card-front-context',
    ]);
    await page.getByTestId('start-session').click();
    await page.getByTestId('know-term').click();
    while (remainingFronts.size > 0) {
      await page.getByTestId('reveal-answer').click({ trial: true });
      const testId = await page.getByTestId(/^card-front-/).getAttribute('data-testid');
      if (testId && remainingFronts.delete(testId)) await captureScreen(testId);
      await gradeCard(page, 'good');
    }
  },
);

captureFlow('keep going', { learner: 'first-day' }, async ({ page, captureScreen }) => {
  await page.getByTestId('start-session').click();
  for (let index = 0; index < 5; index += 1) await page.getByTestId('know-term').click();
  await chooseDevOption(page, 'Store event', 'approve-yearly');
  await captureScreen('session-summary-keep-going');
});

captureFlow('failures', { learner: 'first-day' }, async ({ page, captureScreen }) => {
  // A session creates a UUID for its screen lock, so this makes the session screen throw.
  await page.evaluate(() => Object.defineProperty(crypto, 'randomUUID', { value: undefined }));
  await page.getByTestId('start-session').click();
  await captureScreen('error-crash');
  await chooseDevOption(page, 'Storage', 'unreadable');
  // The app removes its options from the address, so a plain reload would lose `fontScale`.
  const initialUrl = await page.evaluate(() => performance.getEntriesByType('navigation')[0]!.name);
  await page.goto(`/?fontScale=${new URL(initialUrl).searchParams.get('fontScale')}`);
  await page.getByRole('heading').waitFor();
  await captureScreen('error-storage');
});

captureFlow('limit with reviews', { learner: '10-learned' }, async ({ page, captureScreen }) => {
  await page.getByTestId('topic-row-vital-signs').click();
  await page.getByTestId('study-topic').click();
  for (let index = 0; index < 5; index += 1) await page.getByTestId('know-term').click();
  await page.getByTestId('navigation-close').click();
  await page.getByTestId('study-topic').click();
  await captureScreen('limit-reached-with-reviews');
});
