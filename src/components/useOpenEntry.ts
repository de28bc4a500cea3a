import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, so that Back retraces the way from one entry to the next. */
export function useOpenEntry(): (entryId: string) => void {
  const navigation = useNavigation();
  return (entryId) => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('Entry', { entryId }));
  };
}
