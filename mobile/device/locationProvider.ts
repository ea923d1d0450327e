import * as Location from 'expo-location';

import { createPermission } from './createPermission';
import type { LocationProvider } from './types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1_000,
  // The default distance would withhold new fixes from a user who stands still.
  distanceInterval: 0,
};

export const locationProvider: LocationProvider = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  watchLocation(onFix, onError) {
    let isWatching = true;
    const reportError = (error: unknown) => {
      if (isWatching) onError(error);
    };
    const reportLocation = ({ coords, timestamp }: Location.LocationObject) => {
      const { latitude, longitude, accuracy } = coords;
      if (isWatching) onFix({ latitude, longitude, accuracyMetres: accuracy, timestamp });
    };
    const subscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      reportLocation,
      reportError,
    ).catch(reportError);

    return () => {
      isWatching = false;
      void subscription.then((started) => started?.remove());
    };
  },
};
