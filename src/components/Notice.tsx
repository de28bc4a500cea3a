import { View } from 'react-native';

import { layout } from '@/src/theme/layout';
import { radii, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const APPEARANCES = {
  info: { icon: 'information-circle', color: 'secondaryText' },
  success: { icon: 'checkmark-circle', color: 'success' },
  error: { icon: 'alert-circle', color: 'error' },
} as const;

export interface NoticeProps {
  kind: keyof typeof APPEARANCES;
  message: string;
}

/** A message that stays on the screen, unlike a toast. */
export function Notice({ kind, message }: NoticeProps) {
  const styles = useStyles();
  const { icon, color } = APPEARANCES[kind];
  useAnnouncement(message);
  return (
    <View role="status" style={[styles.notice, styles[kind]]}>
      <Icon name={icon} color={color} />
      <AppText variant="small" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  info: { backgroundColor: colors.accentFill },
  success: { backgroundColor: colors.successFill },
  error: { backgroundColor: colors.errorFill },
}));
