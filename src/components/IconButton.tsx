import { Icon, type IconName } from './Icon';
import { RaisedPressable, type RaisedPressableProps } from './RaisedPressable';

interface IconButtonProps extends RaisedPressableProps {
  icon: IconName;
  label: string;
  iconSize?: number;
}

export function IconButton({ icon, label, iconSize, ...pressableProps }: IconButtonProps) {
  return (
    <RaisedPressable aria-label={label} {...pressableProps}>
      <Icon name={icon} size={iconSize} color={pressableProps.isAccent ? 'onAccent' : 'text'} />
    </RaisedPressable>
  );
}
