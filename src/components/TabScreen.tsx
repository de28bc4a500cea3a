import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsKeyboardVisible } from '@/src/device/keyboard';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TabScreenProps {
  title: string;
  /** The header then gives way to the keyboard. */
  hasSearchField?: boolean;
  children: ReactNode;
}

/** The frame of a tab: a large title and the gear. */
export function TabScreen({ title, hasSearchField, children }: TabScreenProps) {
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.screen}>
      <View
        style={[layout.row, styles.header, hasSearchField && isKeyboardVisible && layout.hidden]}
      >
        <AppText variant="title" role="heading" aria-level={1} style={layout.fill}>
          {title}
        </AppText>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingTop: spacing.control },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.control },
});
