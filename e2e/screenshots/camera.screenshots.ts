import { openEvidencePage } from '../support/deviceActions';
import { describeScreen } from './describeScreen';

describeScreen('camera', {
  async 'taking a photo'({ phone, connector, capture }) {
    await openEvidencePage(phone, connector);
    await phone.tap('Take photo: Photo');
    await capture('viewfinder');
    await phone.tap('Capture');
    await phone.waitForText('Use photo');
    await capture('review');
    await phone.tap('Use photo');
    await phone.tap('View: Photo');
    await capture('full-screen image');
  },

  async 'taking a photo over the limit'({ phone, connector, capture }) {
    await openEvidencePage(phone, connector);
    await phone.controlDevice(({ imageEncoder }) => {
      imageEncoder.encodePhoto = async (uri) => ({ uri, byteCount: 6_000_000 });
    });
    await phone.tap('Take photo: Photo');
    await phone.tap('Capture');
    await capture('too large');
  },
});
