import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Camera, TemporaryImage, ViewfinderProps } from '@/device/types';

import { createFakePermission, type FakePermission } from './createFakePermission';
import { FAKE_IMAGE_URIS } from './fakeImageUris';

export interface FakeCamera extends Camera {
  permission: FakePermission;
  /** What the shutter yields. With null, taking a photo fails. */
  photo: TemporaryImage | null;
  /** While false, a viewfinder reports an error instead of starting. */
  isWorking: boolean;
  isRunning(): boolean;
  isTorchOn(): boolean;
  /** Holds a code in front of the camera. Throws unless a viewfinder is scanning. */
  scan(text: string, symbology?: string): void;
}

export function createFakeCamera(): FakeCamera {
  let mountedProps: ViewfinderProps | undefined;

  function Viewfinder(props: ViewfinderProps) {
    useImperativeHandle(props.ref, () => ({ takePhoto }));
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = undefined;
      };
    });
    const reportStart = useEffectEvent(() =>
      (camera.isWorking ? props.onReady : props.onError)?.(),
    );
    useEffect(() => reportStart(), []);
    return <View testID="viewfinder" style={props.style} />;
  }

  async function takePhoto(): Promise<TemporaryImage> {
    if (!camera.photo) throw new Error('camera.photo is null');
    return camera.photo;
  }

  const camera: FakeCamera = {
    permission: createFakePermission(),
    Viewfinder,
    photo: { uri: FAKE_IMAGE_URIS.jpg, width: 4032, height: 3024 },
    isWorking: true,
    isRunning: () => mountedProps !== undefined,
    isTorchOn: () => mountedProps?.isTorchOn ?? false,
    scan(text, symbology = 'code128') {
      if (!mountedProps?.onBarcode) throw new Error('scan requires a viewfinder with onBarcode');
      mountedProps.onBarcode({ text, symbology });
    },
  };
  return camera;
}
