import type { AppDriver } from '../createAppDriver';
import { LONG_FORMAT_NAME, LONG_TEAM_NAMES, ROSTER } from '../longNames';
import type { InspectState } from './InspectState';

async function visitFormats(app: AppDriver, inspectState: InspectState) {
  await inspectState('formats-presets');
  await app.tapElements('formats-new');
  await app.fillFields({
    'format-name': LONG_FORMAT_NAME,
    'format-half-length': '99',
  });
  await app.tapElements('format-save');
  await inspectState('format-error');
  await app.fillFields({ 'format-half-length': '60' });
  await app.tapElements(
    'format-period-count-4',
    'format-sub-windows',
    'format-tie-break-extraTimeThenPens',
    'format-golden-goal',
  );
  await inspectState('format-tie-break');
  await app.tapElements('format-sin-bin');
  await app.togglePanelOption('deny-exactAlarms');
  await app.getElement('alert-banner').scrollIntoViewIfNeeded();
  await inspectState('format-sin-bin');
  await app.tapElements('alert-banner', 'header-back');
  await inspectState('format-discard');
  await app.tapElements('confirm-cancel', 'format-save');
  await inspectState('formats-saved');
  await app.tapElements('format-delete');
  await inspectState('formats-delete');
  await app.tapElements('confirm-cancel', 'header-back');
}

export async function visitForms(app: AppDriver, inspectState: InspectState) {
  await inspectState('home-empty');
  await app.tapElements('home-new-match', 'setup-kick-off');
  await inspectState('setup-errors');
  await app.tapElements('setup-formats');
  await visitFormats(app, inspectState);

  await app.fillFields({
    'setup-home-name': LONG_TEAM_NAMES.homeName,
    'setup-away-name': LONG_TEAM_NAMES.awayName,
  });
  await app.tapElements('setup-home-kit');
  await inspectState('setup-kit-colors');
  await app.tapElements('setup-home-kit-orange', 'setup-home-players');
  await app.fillFields({
    'setup-home-roster': [
      'Squad:',
      ...ROSTER.map((name, index) => `${index + 1}. ${name}`),
    ].join('\n'),
  });
  await app.getElement('roster-player').last().scrollIntoViewIfNeeded();
  await inspectState('setup-roster');
  await app.fillFields({ 'setup-home-roster': ROSTER.join('\n') });
  await app.kickOffMatch();
  await app.endPeriods(1);
  await app.tapElements('live-options', 'option-edit-match');
  await app.getElement('setting-lock-reason').first().scrollIntoViewIfNeeded();
  await inspectState('edit-match');
  await app.tapElements('header-back');
  await app.finishMatch();
  await app.tapElements('full-time-done', 'home-new-match');
  await inspectState('setup-recent-teams');
}
