import { expect, test } from './support/fixtures';

test('an invalid field scrolls into view and nothing typed is lost', async ({
  app,
}) => {
  await app.tapElements('home-new-match');
  await app.fillSetup({
    homeName: 'x'.repeat(31),
    taps: ['setup-away-players'],
    fields: { 'setup-away-roster': 'Sam; Lee; SAM' },
  });
  await app.tapElements('setup-kick-off');
  await app.expectMessage('Use at most 30 characters for the team name.');
  await app.fillFields({ 'setup-home-name': 'Riverside' });
  await app.tapElements('setup-kick-off');
  await app.expectMessage('“SAM” is listed twice.');
  await expect(app.getElement('setup-away-roster')).toHaveValue(
    'Sam; Lee; SAM',
  );
});
