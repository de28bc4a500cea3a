import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { layout } from '@/src/theme/layout';

import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';
import { TextField } from './TextField';

const DEBOUNCE_MS = 150;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  /** Called once typing has paused, and at once when the field is emptied. */
  onQueryChange(query: string): void;
}

export function SearchField({ label, placeholder, onQueryChange }: SearchFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onQueryChange(text), text === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onQueryChange]);

  function clearText() {
    inputRef.current?.clear();
    inputRef.current?.focus();
    setText('');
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
      onChangeText={setText}
      accessory={
        text !== '' && (
          <FlatPressable aria-label="Clear search" onPress={clearText} style={layout.centered}>
            <Icon name="close-circle" color="caption" />
          </FlatPressable>
        )
      }
    />
  );
}
