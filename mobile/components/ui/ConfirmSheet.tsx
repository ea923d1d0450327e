import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconHeading, type IconHeadingProps } from './IconHeading';

interface ConfirmSheetProps extends IconHeadingProps {
  isVisible: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The caller hides the sheet. */
  onConfirm(): void;
  onClose(): void;
  /** Further buttons, between the confirming one and Cancel. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  confirmLabel,
  cancelLabel = text.common.cancel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onClose,
  children,
  ...headingProps
}: ConfirmSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <IconHeading tone={isDestructive ? 'error' : 'success'} {...headingProps} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.confirmButton}
      />
      {children}
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ confirmButton: { marginTop: spacing.sm } });
