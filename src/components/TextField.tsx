import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createFontStack } from '@/src/device/fontStack';
import { layout } from '@/src/theme/layout';
import { radii, sizes, spacing } from '@/src/theme/metrics';
import { fontFamilies, textVariants } from '@/src/theme/typography';
import { createStylesHook, useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** `value` and `maxLength` are excluded because both break a Pinyin keyboard's composition. */
export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  icon?: IconName;
  accessory?: ReactNode;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  accessory,
  error,
  style,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={layout.tightStack}>
      <View
        style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} color="caption" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.caption}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error !== undefined && (
        <AppText variant="small" color="error" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control + 2,
    paddingVertical: spacing.control,
    paddingRight: spacing.sm,
    color: colors.text,
    fontFamily: createFontStack([textVariants.body.fontFamily, fontFamilies.hanzi]),
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
