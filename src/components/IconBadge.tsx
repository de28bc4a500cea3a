import { View } from 'react-native';

import { createStylesHook } from '@/src/theme/useColors';

import { Icon, type IconName } from './Icon';

export function IconBadge({ icon, size = 42 }: { icon: IconName; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size / 3 }]}>
      <Icon name={icon} size={size / 2} color="accent" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentFill },
}));
