import { View } from 'react-native';

import { createStylesHook } from '@/src/theme/useColors';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { alignSelf: 'stretch', height: 1, backgroundColor: colors.border },
}));
