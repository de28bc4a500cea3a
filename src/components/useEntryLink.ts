import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { PressableProps } from 'react-native';

type EntryLinkProps = Pick<PressableProps, 'onPressIn' | 'onPress'>;

/**
 * Returns a factory for the props of a pressable that opens an entry. Touch-down renders the screen
 * as an inactive route, and release pushes it, so that Back retraces the way from entry to entry.
 */
export function useEntryLink(): (entryId: string) => EntryLinkProps {
  const navigation = useNavigation();

  // The second tap of a double tap arrives after the screen has lost focus.
  function dispatchIfFocused(action: Parameters<typeof navigation.dispatch>[0]): void {
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  return (entryId) => ({
    onPressIn: () =>
      dispatchIfFocused(CommonActions.preload('Entry', { entryId, isPreloaded: true })),
    onPress: () => dispatchIfFocused(StackActions.push('Entry', { entryId })),
  });
}
