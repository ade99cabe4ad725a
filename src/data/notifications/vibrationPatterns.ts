import { Platform } from 'react-native';

export const SAVE_VIBRATION_MS = 40;

// Android alternates pause and vibration durations. On iOS a vibration has a
// fixed length and every entry is a pause.
export const SIN_BIN_VIBRATION_PATTERN = Platform.select({
  ios: [0, 700, 700],
  default: [0, 500, 300, 500, 300, 500],
});
