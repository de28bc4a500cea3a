import { StyleSheet } from 'react-native';

import { spacing } from './metrics';

/** Arrangements that most screens use. */
export const layout = StyleSheet.create({
  hidden: { display: 'none' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  stack: { gap: spacing.control },
  tightStack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.control },
  /** Children of equal height that move to the next line when they do not fit. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.control },
  grow: { flexGrow: 1 },
  halfWidth: { flexGrow: 1, flexBasis: '45%' },
  screenContent: {
    padding: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    gap: spacing.gutter,
  },
});
