import { startTestMatch } from '@test/createMatchDriver';
import {
  expectEvents,
  pressElements,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

// The factories run during the imports above if a module is loaded eagerly, so
// the record cannot be a variable of this file.
function mockRecordEvaluation(moduleName: string) {
  (globalThis.evaluatedModules ??= []).push(moduleName);
  return jest.requireActual(moduleName);
}
jest.mock('zod', () => mockRecordEvaluation('zod'));
jest.mock('react-hook-form', () => mockRecordEvaluation('react-hook-form'));

test('zod and react-hook-form are evaluated only when a form opens', async () => {
  await resumeMatch(startTestMatch());
  await pressElements('action-goal', 'team-home');
  await typePlayerName('Sam');
  expectEvents(/Sam/);
  expect(globalThis.evaluatedModules).toBeUndefined();

  await pressElements('header-back', 'home-new-match', 'confirm-accept');
  expect(globalThis.evaluatedModules.sort()).toEqual([
    'react-hook-form',
    'zod',
  ]);
});
