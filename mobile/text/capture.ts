export const captureText = {
  remove: 'Remove',
  openSettings: 'Open Settings',
  /** Tells apart the same action of several fields for a screen reader. */
  fieldAction: (action: string, label: string) => `${action}: ${label}`,

  cameraPermissionNeeded: 'Camera permission needed',
  cameraPermissionHelp: 'Allow the camera in Settings to scan codes and take photos.',
  cameraFailed: 'The camera did not start',
  cameraFailedHelp: 'Close any other app that uses it, then try again.',
  torch: 'Torch',

  scanTitle: 'Scan a code',
  scanHint: 'Hold the barcode or QR code inside the frame',

  takePhoto: 'Take photo',
  shutter: 'Capture',
  retake: 'Retake',
  usePhoto: 'Use photo',
  photoPreview: 'The photo you took',
  noPhoto: 'No photo',
  photoFailed: 'The photo could not be taken. Try again.',
  photoTooLarge: (size: string, limit: string) =>
    `This photo is ${size}, and the limit is ${limit}.`,
  makeSmaller: 'Make smaller',

  viewImage: 'View',
  imageOffline: 'Connect to see this image',
  imageFailed: 'This image could not be shown',

  sign: 'Tap to sign',
  signAgain: 'Sign again',
  signHere: 'Sign here',
  signatureArea: 'Signature area',
  noSignature: 'Not signed',
  clear: 'Clear',
  discardSignatureTitle: 'Discard this signature?',
  discardSignatureMessage: 'It has not been added to the record.',
  discardSignature: 'Discard',
  keepSigning: 'Keep signing',

  addLocation: 'Add current location',
  updateLocation: 'Update location',
  noLocation: 'No location',
  locating: 'Finding your location…',
  stopLocating: 'Tap to stop',
  accuracy: (metres: number) => `Accurate to ${Math.ceil(metres)} m`,
  locationPermissionNeeded: 'Location permission needed',
  locationFailures: {
    timeout: 'No location found. Move to open sky and try again.',
    unavailable: 'Turn on location on this phone and try again.',
  },
};
