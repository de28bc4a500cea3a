import { useNavigation } from '@react-navigation/native';

import { useIsOwner } from '@/src/features/upgrade/useUpgrade';

import { NavigationTile } from './NavigationTile';

/** A way to the Upgrade screen, which an owner never sees. */
export function UpgradeOffer({ detail }: { detail: string }) {
  const navigation = useNavigation();
  if (useIsOwner()) return null;
  return (
    <NavigationTile
      icon="lock-open-outline"
      title="Get the full edition"
      detail={detail}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
