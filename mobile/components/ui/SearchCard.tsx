import { MAX_SEARCH_LENGTH } from '@rowpad/protocol/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface SearchCardProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(value: string): void;
  /** Buttons beside the box. */
  children?: ReactNode;
}

/** A search box for a Screen's `pinned` slot. */
export function SearchCard({
  label,
  placeholder = label,
  value,
  onChange,
  children,
}: SearchCardProps) {
  const clearButton = (
    <IconButton icon="close-circle" label={text.common.clearSearch} onPress={() => onChange('')} />
  );
  return (
    <Card isRaised isFlush style={styles.card}>
      <View style={styles.box}>
        <TextBox
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          leadingIcon="search-outline"
          value={value}
          onChangeText={onChange}
          maxLength={MAX_SEARCH_LENGTH}
          numberOfLines={1}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={value !== '' && clearButton}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm + 2 },
  box: { flex: 1 },
});
