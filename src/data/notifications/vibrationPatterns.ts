import { Platform } from 'react-native';
import type { TimeSignal } from '@domain/match/timeline/timeSignals';

export const SAVE_VIBRATION_MS = 40;

// Android alternates pause and vibration durations. On iOS a vibration has a
// fixed length and every entry is a pause, so patterns differ by their count.
export const SIGNAL_VIBRATION_PATTERNS = Platform.select<
  Record<TimeSignal, number[]>
>({
  ios: {
    stoppageMinute: [0],
    breakExpired: [0, 700],
    sinBinExpired: [0, 700, 700],
    periodExpired: [0, 600, 600, 600, 600],
  },
  default: {
    stoppageMinute: [0, 200],
    breakExpired: [0, 300, 200, 300],
    sinBinExpired: [0, 500, 300, 500, 300, 500],
    periodExpired: [0, 900, 200, 900, 200, 900, 200, 900],
  },
});
