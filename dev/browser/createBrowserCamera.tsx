import { Image, Pressable, StyleSheet } from 'react-native';

import type { ViewfinderProps } from '@/device/types';

import { createFakeCamera, type FakeCamera } from '../fakes/createFakeCamera';
import { CAMERA_SCENE } from './cameraScene';

/** The fake camera with a picture. While it scans, a click on the picture asks for the code. */
export function createBrowserCamera(): FakeCamera {
  const camera = createFakeCamera();
  const FakeViewfinder = camera.Viewfinder;

  function promptForBarcode() {
    const barcodeText = prompt('Text of the barcode or QR code', 'A-1042');
    if (barcodeText) camera.scan(barcodeText);
  }

  function Viewfinder({ style, ...props }: ViewfinderProps) {
    return (
      <Pressable style={style} disabled={!props.onBarcode} onPress={promptForBarcode}>
        <Image
          source={{ uri: CAMERA_SCENE.uri }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
        <FakeViewfinder {...props} />
      </Pressable>
    );
  }

  return Object.assign(camera, { photo: CAMERA_SCENE, Viewfinder });
}
