import { formatConnectorAddress, type ConnectorAddress } from '@rowpad/protocol/address';
import { useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/showToast';
import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

const PLATFORMS = ['ios', 'android'] as const;

interface CertificateHelpSheetProps {
  isVisible: boolean;
  /** Undefined until the user has entered a valid one. */
  address: ConnectorAddress | undefined;
  onClose(): void;
}

function downloadCertificate(address: ConnectorAddress): void {
  Linking.openURL(`https://${formatConnectorAddress(address)}/rowpad-ca.crt`).catch(() =>
    showToast('error', text.pair.certificate.downloadFailed),
  );
}

export function CertificateHelpSheet({ isVisible, address, onClose }: CertificateHelpSheetProps) {
  const strings = text.pair.certificate;
  const [platform, setPlatform] = useState<(typeof PLATFORMS)[number]>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );
  return (
    <BottomSheet isVisible={isVisible} title={strings.title} onClose={onClose}>
      <AppText variant="detail" color="secondaryText" isCentered>
        {strings.introduction}
      </AppText>
      <SegmentedControl
        role="tab"
        label={strings.platform}
        options={PLATFORMS.map((value) => ({ value, label: strings.platformNames[value] }))}
        value={platform}
        onChange={setPlatform}
      />
      {strings.steps[platform].map((step, index) => (
        <View key={step} style={styles.step}>
          <Tag label={String(index + 1)} tone="success" />
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
      {address ? (
        <Button
          label={strings.download}
          icon="download-outline"
          onPress={() => downloadCertificate(address)}
        />
      ) : (
        <AppText variant="caption" color="secondaryText" isCentered>
          {strings.addressNeeded}
        </AppText>
      )}
      <Button label={text.common.close} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepText: { flex: 1 },
});
