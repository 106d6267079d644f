import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { AppTextInput, focusedFrame, type AppTextInputProps } from './AppTextInput';
import { outlinedSurface } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  AppTextInputProps,
  'ref' | 'autoFocus' | 'onSubmitEditing'
> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && focusedFrame]}>
      <Icon name="search-outline" color="textSecondary" />
      <AppTextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          accessibilityLabel="Clear text"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...outlinedSurface,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  input: { flex: 1 },
});
