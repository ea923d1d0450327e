import { parseConnectorAddress } from '@rowpad/protocol/address';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { RootScreenProps } from '@/app/routes';
import { CameraPermissionNotice } from '@/components/Camera/CameraPermissionNotice';
import { useCameraPermission } from '@/components/Camera/useCameraPermission';
import { Scanner } from '@/components/Scanner/Scanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { text } from '@/text';

import { CertificateHelpSheet } from './CertificateHelpSheet';
import { PairFailure } from './PairFailure';
import { PairFields } from './PairFields';
import { usePairScreen } from './usePairScreen';

export function PairScreen({ navigation, route }: RootScreenProps<'Pair'>) {
  const { connection, form, errorCode, isPairing, submit, handleScan, clearError } = usePairScreen(
    route.params?.connectionId,
  );
  const isCameraDenied = useCameraPermission().isDenied;
  const [overlay, setOverlay] = useState<'scanner' | 'certificate' | null>(null);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const strings = text.pair;
  const isTransferPending = errorCode === 'different_connector';

  useEffect(() => {
    if (errorCode) scrollView.current?.scrollTo({ y: 0 });
  }, [errorCode]);

  return (
    <Screen
      title={connection ? strings.repairTitle : strings.title}
      subtitle={connection ? strings.repairSubtitle(connection.name) : strings.subtitle}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          variant="header"
          icon="help"
          label={strings.certificate.open}
          onPress={() => setOverlay('certificate')}
        />
      }
      footer={
        <Button
          label={isPairing ? strings.submitting : strings.submit}
          isBusy={isPairing}
          onPress={submit}
          style={styles.submitButton}
        />
      }
    >
      <ScreenScrollView ref={scrollView}>
        <Card isRaised isFlush>
          <ListRow
            icon="qr-code-outline"
            title={strings.scan}
            subtitle={strings.scanHint}
            isDisabled={isCameraDenied || isPairing}
            onPress={() => setOverlay('scanner')}
          />
        </Card>
        <CameraPermissionNotice />
        {errorCode && !isTransferPending && (
          <PairFailure
            errorCode={errorCode}
            onShowCertificateHelp={() => setOverlay('certificate')}
          />
        )}
        <SectionTitle title={strings.typeInstead} />
        <PairFields form={form} onSubmit={submit} />
      </ScreenScrollView>
      <Scanner
        isVisible={overlay === 'scanner'}
        title={strings.scan}
        hint={strings.scanHint}
        onScan={handleScan}
        onClose={() => setOverlay(null)}
      />
      <CertificateHelpSheet
        isVisible={overlay === 'certificate'}
        address={parseConnectorAddress(form.getValues('address'))}
        onClose={() => setOverlay(null)}
      />
      <ConfirmSheet
        isVisible={isTransferPending}
        icon="swap-horizontal"
        tone="warning"
        title={strings.transferTitle}
        message={strings.transferMessage}
        confirmLabel={strings.transferConfirm}
        onConfirm={() => submit({ isTransferConfirmed: true })}
        onClose={clearError}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ submitButton: { flex: 1 } });
