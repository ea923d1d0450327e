import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/metrics';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="section" color="secondaryText" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginBottom: -spacing.xs, marginHorizontal: spacing.xs },
});
