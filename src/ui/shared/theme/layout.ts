import { StyleSheet } from 'react-native';
import { SPACING } from './metrics';

/** Arrangements that recur on every screen. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  gridCell: { flexGrow: 1, flexBasis: '40%' },
  gridRow: { width: '100%' },
  page: { padding: SPACING.md, paddingTop: SPACING.xs, gap: SPACING.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center', maxWidth: '100%' },
  endAlignedText: { textAlign: 'right' },
});
