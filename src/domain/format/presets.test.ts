import { PRESET_FORMATS, UNSAVED_FORMAT } from './presets';

test('the built-in formats have the documented rules', () => {
  expect([...PRESET_FORMATS, UNSAVED_FORMAT]).toMatchObject(
    [
      ['11-a-side', true, 45, 5, false],
      ['7-a-side', true, 25, null, true],
      ['5-a-side', true, 20, null, true],
      ['Custom', false, 45, 5, false],
    ].map(([name, isPreset, halfLengthMin, subLimit, rollingSubs]) => ({
      name,
      isPreset,
      halfLengthMin,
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
    })),
  );
});
