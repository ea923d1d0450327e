import { drawSignature, openEvidencePage } from '../support/deviceActions';
import { describeScreen } from './describeScreen';

describeScreen('signature', {
  async signing({ phone, connector, capture }) {
    const { width, height } = phone.page.viewportSize();
    await openEvidencePage(phone, connector);
    await phone.tap(/^Add current location/);
    await phone.tap(/^Tap to sign/);
    await capture('blank');
    await drawSignature(phone);
    await capture('signed');
    await phone.resize({ width: height, height: width });
    await capture('rotated');
    await phone.resize({ width, height });
    await phone.tap('Back');
    await capture('discard prompt');
    await phone.tap('Keep signing');
    await phone.tap('Done');
    await phone.getTappable(/^Sign again/).scrollIntoViewIfNeeded();
    await capture('in the editor');
  },
});
