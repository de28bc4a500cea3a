import { View } from 'react-native';

import { layout } from '@/src/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RaisedPressable, type RaisedPressableProps } from './RaisedPressable';

interface NavigationTileProps extends RaisedPressableProps {
  icon: IconName;
  title: string;
  detail: string;
  trailingIcon?: IconName;
}

export function NavigationTile({
  icon,
  title,
  detail,
  trailingIcon = 'chevron-forward',
  ...pressableProps
}: NavigationTileProps) {
  return (
    <RaisedPressable shape="tile" style={layout.row} {...pressableProps}>
      <IconBadge icon={icon} />
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <Icon name={trailingIcon} color="secondaryText" />
    </RaisedPressable>
  );
}
