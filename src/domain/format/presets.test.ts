import { PRESET_FORMATS, UNSAVED_FORMAT } from './presets';

test('the built-in formats have the documented rules', () => {
  expect([...PRESET_FORMATS, UNSAVED_FORMAT]).toMatchObject(
    [
      ['11', '11-a-side', true, 45, 15, 5, false],
      ['7', '7-a-side', true, 25, 10, null, true],
      ['5', '5-a-side', true, 20, 5, null, true],
      ['custom', 'Custom', false, 45, 15, 5, false],
    ].map(
      ([
        id,
        name,
        isPreset,
        halfLengthMin,
        breakMin,
        subLimit,
        rollingSubs,
      ]) => ({
        id,
        name,
        isPreset,
        halfLengthMin,
        breakMin,
        subLimit,
        rollingSubs,
        clockStopsForStoppage: true,
        tieBreak: 'none',
        etHalfMin: 15,
        goldenGoal: false,
        extraTimeSubstitutionCount: 0,
        shootoutKickCount: 5,
        sinBinEnabled: false,
        sinBinMin: 10,
      }),
    ),
  );
});
