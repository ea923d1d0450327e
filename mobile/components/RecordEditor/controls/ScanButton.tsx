import { useState } from 'react';

import { useCameraPermission } from '@/components/Camera/useCameraPermission';
import { Scanner } from '@/components/Scanner/Scanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';

import type { FormScope } from '../FormScope';

interface ScanButtonProps {
  scope: FormScope;
  /** Receives the scanned code. */
  field: string;
  label: string;
  /** Draws the icon alone, to sit inside an input. */
  isCompact?: boolean;
}

export function ScanButton({ scope, field, label, isCompact }: ScanButtonProps) {
  const [isScanning, setIsScanning] = useState(false);
  const { isDenied } = useCameraPermission();
  const buttonProps = {
    label,
    icon: 'barcode-outline',
    isDisabled: isDenied,
    onPress() {
      scope.flushDraft();
      setIsScanning(true);
    },
  } as const;
  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} color="accent" />
      ) : (
        <Button {...buttonProps} variant="outline" />
      )}
      <Scanner
        isVisible={isScanning}
        title={label}
        onScan={(code) => scope.form.setValues({ [field]: code })}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
