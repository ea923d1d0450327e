export const pairText = {
  title: 'Add connection',
  subtitle: 'Pair with your desktop',
  repairTitle: 'Pair again',
  repairSubtitle: (name: string) => `${name} · unsent changes are kept`,
  scan: 'Scan pairing code',
  scanHint: 'Point the camera at the desktop',
  notPairingCode: 'This is not a Rowpad pairing code',
  typeInstead: 'Or type it in',
  address: 'Connector address',
  addressExample: 'office.example.com:8443',
  addressInvalid: 'Enter the address that the desktop shows, such as 192.168.1.40:8443',
  code: 'Pairing code',
  codeHint: 'Shown on the desktop for 10 minutes',
  codeIncomplete: 'Enter all 6 digits',
  name: 'Your name',
  nameHint: 'Shown on the records you change',
  nameMissing: 'Enter your name',
  submit: 'Pair',
  submitting: 'Pairing…',
  paired: (name: string) => `Paired with ${name}`,
  transferTitle: 'This is a different connector',
  transferMessage:
    'Your unsent changes and drafts were made for another connector. Continue only if this one uses the same database.',
  transferConfirm: 'Pair and keep my changes',
  checks: {
    address: {
      title: 'Check the address',
      subtitle: 'It must match the desktop, and the connector must be running.',
    },
    network: {
      title: 'Join the same network',
      subtitle:
        'An office address works only on the office Wi-Fi or VPN. An iPhone must also allow Local Network for Rowpad.',
    },
    certificate: {
      title: 'Install the certificate',
      subtitle: 'Needed once on each phone.',
    },
  },
  certificate: {
    title: 'Install the certificate',
    open: 'Certificate help',
    introduction:
      'The certificate lets this phone recognise your connector. Skip this if your administrator says that none is needed.',
    platform: 'Kind of phone',
    platformNames: { ios: 'iPhone or iPad', android: 'Android' },
    download: 'Download certificate',
    downloadFailed: 'No browser could be opened',
    addressNeeded: 'Enter the connector address first to download it from here.',
    steps: {
      ios: [
        'Download the certificate in Safari. It warns once that the site is not trusted.',
        'Open Settings › Profile Downloaded. Under More Details, check that the SHA-256 fingerprint matches the desktop, then tap Install.',
        'Open Settings › General › About › Certificate Trust Settings and turn on full trust for it.',
      ],
      android: [
        'Download the certificate. The browser warns once that the site is not trusted.',
        'Open Settings › Security › Encryption & credentials › Install a certificate › CA certificate, and choose the file.',
        'Under Trusted credentials › User, check that its SHA-256 fingerprint matches the desktop. Remove it if not.',
      ],
    },
  },
};
