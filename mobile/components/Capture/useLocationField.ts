import type { Control } from '@rowpad/protocol/form';
import type { FieldValues } from '@rowpad/protocol/record';
import { createLocationValues } from '@rowpad/protocol/values/location';
import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocationFix, Unsubscribe } from '@/device/types';
import { usePermission } from '@/store/usePermission';

import { findLocation, type LocationResult } from './findLocation';
import { formatLocation } from './formatLocation';

export interface LocationBinding {
  control: Control;
  values: FieldValues;
  /** Ends a search. Unmounting does not, because the field unmounts when its page is left. */
  signal: AbortSignal;
  onChange(values: FieldValues): void;
}

/** Accuracy is not stored, so it is known only while `values` still hold `fix`. */
function getAccuracy(control: Control, values: FieldValues, fix: LocationFix): number | null {
  const fixValues = Object.entries(createLocationValues(control, fix));
  return fixValues.every(([field, value]) => values[field] === value) ? fix.accuracyMetres : null;
}

export function useLocationField({ control, values, signal, onChange }: LocationBinding) {
  const { location, clock, haptics } = useServices();
  const permission = usePermission(location.permission);
  const [isLocating, setLocating] = useState(false);
  const [result, setResult] = useState<LocationResult>();
  const cancelSearch = useRef<Unsubscribe>(undefined);

  function stopLocating() {
    cancelSearch.current?.();
    setLocating(false);
  }

  function handleResult(newResult: LocationResult) {
    setLocating(false);
    setResult(newResult);
    if ('failure' in newResult) return haptics.signalError();
    haptics.signalSuccess();
    onChange(createLocationValues(control, newResult.fix));
  }

  async function startLocating() {
    if (!(await permission.request()) || signal.aborted) return;
    cancelSearch.current?.();
    cancelSearch.current = findLocation({ location, clock }, handleResult);
    signal.addEventListener('abort', cancelSearch.current);
    setLocating(true);
  }

  return {
    valueText: formatLocation(control, values),
    accuracyMetres: result && 'fix' in result ? getAccuracy(control, values, result.fix) : null,
    failure: !isLocating && result && 'failure' in result ? result.failure : undefined,
    isLocating,
    permission,
    toggleLocating: () => (isLocating ? stopLocating() : void startLocating()),
    clearLocation: () => onChange(createLocationValues(control, null)),
  };
}
