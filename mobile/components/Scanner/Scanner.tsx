import { View } from 'react-native';

import { LiveViewfinder } from '@/components/Camera/LiveViewfinder';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { useStyles } from '@/context/ThemeContext';
import { text } from '@/text';

import { createStyles } from './Scanner.styles';
import { useScanner, type ScanHandlers } from './useScanner';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

interface ScannerViewProps extends ScanHandlers {
  title?: string;
  hint?: string;
}

/** Scans barcodes and QR codes over the whole screen, and closes once a code is accepted. */
export function Scanner({ isVisible, ...viewProps }: ScannerViewProps & { isVisible: boolean }) {
  return (
    <FullScreenOverlay isVisible={isVisible} onClose={viewProps.onClose}>
      <ScannerView {...viewProps} />
    </FullScreenOverlay>
  );
}

function ScannerView({
  title = text.capture.scanTitle,
  hint = text.capture.scanHint,
  ...handlers
}: ScannerViewProps) {
  const styles = useStyles(createStyles);
  const { rejectionMessage, handleBarcode } = useScanner(handlers);

  return (
    <LiveViewfinder title={title} onBarcode={handleBarcode} onClose={handlers.onClose}>
      <View style={styles.body}>
        <View style={styles.frame}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
        <View style={styles.message}>
          {rejectionMessage ? (
            <Banner tone="error" icon="alert-circle" message={rejectionMessage} />
          ) : (
            <View style={styles.hint}>
              <AppText variant="detail" color="onViewfinder" isCentered>
                {hint}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </LiveViewfinder>
  );
}
