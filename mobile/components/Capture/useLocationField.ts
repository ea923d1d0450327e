import type { Control } from '@rowpad/protocol/form';
import type { FieldValues } from '@rowpad/protocol/record';
import { createLocationValues } from '@rowpad/protocol/values/location';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocationFix } from '@/device/types';
import { usePermission } from '@/store/usePermission';

import { findLocation, type LocationResult } from './findLocation';
import { formatLocation } from './formatLocation';

export interface LocationBinding {
  control: Control;
  values: FieldValues;
  onChange(values: FieldValues): void;
}

/** Accuracy is not stored, so it is known only while `values` still hold `fix`. */
function getAccuracy(control: Control, values: FieldValues, fix: LocationFix): number | null {
  const fixValues = Object.entries(createLocationValues(control, fix));
  return fixValues.every(([field, value]) => values[field] === value) ? fix.accuracyMetres : null;
}

export function useLocationField({ control, values, onChange }: LocationBinding) {
  const { location, clock, haptics } = useServices();
  const permission = usePermission(location.permission);
  const [isLocating, setLocating] = useState(false);
  const [result, setResult] = useState<LocationResult>();

  const handleResult = useEffectEvent((newResult: LocationResult) => {
    setLocating(false);
    setResult(newResult);
    if ('failure' in newResult) return haptics.signalError();
    haptics.signalSuccess();
    onChange(createLocationValues(control, newResult.fix));
  });

  useEffect(() => {
    if (isLocating) return findLocation({ location, clock }, (found) => handleResult(found));
  }, [isLocating, location, clock]);

  async function startLocating() {
    setLocating(await permission.request());
  }

  return {
    valueText: formatLocation(control, values),
    accuracyMetres: result && 'fix' in result ? getAccuracy(control, values, result.fix) : null,
    failure: !isLocating && result && 'failure' in result ? result.failure : undefined,
    isLocating,
    permission,
    toggleLocating: () => (isLocating ? setLocating(false) : void startLocating()),
    clearLocation: () => onChange(createLocationValues(control, null)),
  };
}
