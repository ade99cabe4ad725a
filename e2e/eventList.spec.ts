import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('a list with rows of unequal height scrolls to its oldest event', async ({
  app,
}) => {
  await app.startMatch({ homeName: 'Wolverhampton Wanderers Vets A' });
  await app.logEvent('red', 'away');
  for (let index = 0; index < 30; index += 1) {
    await (index % 10 < 5
      ? app.logEvent('corner', 'away')
      : app.logEvent('goal', 'home', 'Maximiliano Fernández-Wojciechowski'));
  }
  await app.relaunchAndResume();
  await app.scrollToRow(app.getEvent(/Red.*Rovers/));

  await test.step('a new event scrolls it back to the top', async () => {
    await app.logEvent('yellow', 'away');
    await expect(app.getEvent(/Yellow.*Rovers/)).toBeInViewport({
      ratio: 0.99,
    });
  });
});
