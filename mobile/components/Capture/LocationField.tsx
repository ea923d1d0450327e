import { View } from 'react-native';

import { PermissionNotice } from '@/components/Camera/PermissionNotice';
import { Banner } from '@/components/ui/Banner';
import { text } from '@/text';

import { styles } from './Capture.styles';
import { CaptureActions } from './CaptureActions';
import { LocationBox } from './LocationBox';
import { useLocationField, type LocationBinding } from './useLocationField';

interface LocationFieldProps extends LocationBinding {
  isReadOnly?: boolean;
  hasError?: boolean;
}

/** The caller draws the label above the field and any validation error under it. */
export function LocationField({ isReadOnly, hasError, ...binding }: LocationFieldProps) {
  const { permission, failure, clearLocation, ...boxProps } = useLocationField(binding);
  const { label } = binding.control;

  return (
    <View style={styles.field}>
      <LocationBox label={label} isReadOnly={isReadOnly} hasError={hasError} {...boxProps} />
      {permission.isDenied && !isReadOnly && (
        <PermissionNotice
          icon="location-outline"
          message={text.capture.locationPermissionNeeded}
          onOpenSettings={permission.openSettings}
        />
      )}
      {failure && !permission.isDenied && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={text.capture.locationFailures[failure]}
        />
      )}
      {boxProps.valueText && !isReadOnly && (
        <CaptureActions label={label} onRemove={clearLocation} />
      )}
    </View>
  );
}
