import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the panel advances the clock and fails the next write', async ({
  app,
  page,
}) => {
  await app.startMatch();
  await app.getButton('+20 min').click();
  await page.getByLabel('Fail the next write').check();
  await app.tapElements('action-goal', 'team-home');
  await app.expectMessage('Not saved');
  await page.screenshot({ path: 'build/screenshots/preview.png' });
  await app.expectScore(0, 0);

  await app.getButton('+5 min').click();
  await app.tapElements('save-retry', 'player-skip');
  await expect(app.getElement('toast')).toHaveCount(0);
  await app.relaunchAndResume();
  await app.expectEvents(/^21'.*Goal · Riverside/);
  await app.expectText('live-clock', /^25:/);
});
