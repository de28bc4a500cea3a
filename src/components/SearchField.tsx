import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { layout } from '@/src/theme/layout';

import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onQueryChange(query: string): void;
  onFocus(): void;
}

export function SearchField({
  label,
  placeholder,
  query,
  onQueryChange,
  onFocus,
}: SearchFieldProps) {
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    inputRef.current?.clear();
    inputRef.current?.focus();
    onQueryChange('');
  }

  return (
    <TextField
      ref={inputRef}
      role="searchbox"
      label={label}
      icon="search"
      placeholder={placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onQueryChange}
      onFocus={onFocus}
      accessory={
        query !== '' && (
          <FlatPressable aria-label="Clear search" onPress={clearText} style={layout.centered}>
            <Icon name="close-circle" color="caption" />
          </FlatPressable>
        )
      }
    />
  );
}
