import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { createPermission } from './createPermission';
import type { Camera, ViewfinderProps } from './types';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'aztec',
    'codabar',
    'code128',
    'code39',
    'code93',
    'datamatrix',
    'ean13',
    'ean8',
    'itf14',
    'pdf417',
    'qr',
    'upc_a',
    'upc_e',
  ],
};

function Viewfinder({ ref, style, isTorchOn, onReady, onError, onBarcode }: ViewfinderProps) {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraView.current) throw new Error('takePhoto requires a mounted CameraView');
      return cameraView.current.takePictureAsync();
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      style={style}
      enableTorch={isTorchOn}
      // The editor locks the screen's orientation; a photo follows how the phone is held.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={
        // On Android `data` is a display text that can omit parts of the code; `raw` is whole.
        onBarcode &&
        ((result) => onBarcode({ text: result.raw ?? result.data, symbology: result.type }))
      }
    />
  );
}

export const camera: Camera = {
  permission: createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Viewfinder,
};
