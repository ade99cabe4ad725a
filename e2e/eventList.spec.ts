import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('a list with rows of unequal height scrolls to its oldest event', async ({
  app,
  page,
}) => {
  await app.startMatch({ homeName: 'Wolverhampton Wanderers Vets A' });
  await app.logEvent('red', 'away');
  for (let index = 0; index < 30; index += 1) {
    await (index % 10 < 5
      ? app.logEvent('corner', 'away')
      : app.logEvent('goal', 'home', 'Maximiliano Fernández-Wojciechowski'));
  }
  await app.relaunchAndResume();
  await app.getElement('event-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(page.getByText('Red · Rovers')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
