import { StyleSheet, View } from 'react-native';

import { CameraPermissionNotice } from '@/components/Camera/CameraPermissionNotice';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import type { ControlProps, RecordAction } from '../FormScope';
import { ScanButton } from './ScanButton';

const DEFAULT_PROPS: Record<RecordAction, Omit<ButtonProps, 'onPress'>> = {
  save: { label: text.common.save, icon: 'checkmark', variant: 'outline' },
  delete: {
    label: text.editor.delete,
    icon: 'trash-outline',
    variant: 'outline',
    color: 'errorText',
  },
  prev: {
    label: text.editor.previous(text.editor.record),
    icon: 'arrow-back',
    variant: 'secondary',
  },
  next: {
    label: text.editor.next(text.editor.record),
    icon: 'arrow-forward',
    variant: 'secondary',
  },
};

export function ButtonControl({ scope, control }: ControlProps) {
  const { action } = control;
  if (action === undefined) return null;
  if (action === 'scan') return <ScanControl scope={scope} control={control} />;
  const defaultProps = DEFAULT_PROPS[action];
  return (
    <Button
      {...defaultProps}
      label={control.label || defaultProps.label}
      onPress={() => scope.runAction(action)}
    />
  );
}

/** Without a `field`, the code goes to the form's first editable text control. */
function ScanControl({ scope, control }: ControlProps) {
  const { controls } = scope.form.record.form;
  const field =
    control.field ??
    controls.find((it) => it.type === 'text' && it.dataType === 'string' && !it.readOnly)?.field;
  if (field === undefined) return null;
  return (
    <View style={styles.scan}>
      <ScanButton scope={scope} field={field} label={control.label || text.editor.controls.scan} />
      <CameraPermissionNotice />
    </View>
  );
}

const styles = StyleSheet.create({ scan: { gap: spacing.sm } });
