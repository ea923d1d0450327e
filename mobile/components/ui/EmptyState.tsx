import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/metrics';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconHeading, type IconHeadingProps } from './IconHeading';

interface EmptyStateProps extends IconHeadingProps {
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A card that says why there is nothing to show, and what to do next. */
export function EmptyState({ action, secondaryAction, ...headingProps }: EmptyStateProps) {
  return (
    <Card isRaised style={styles.card}>
      <IconHeading {...headingProps} />
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxl, paddingTop: spacing.xxl + spacing.sm, gap: spacing.sm },
  action: { marginTop: spacing.md },
});
