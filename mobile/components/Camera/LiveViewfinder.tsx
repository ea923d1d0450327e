import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useServices } from '@/context/ServicesContext';
import type { ViewfinderProps } from '@/device/types';
import { text } from '@/text';

import { useViewfinder } from './useViewfinder';
import { ViewfinderLayout } from './ViewfinderLayout';

interface LiveViewfinderProps extends Pick<
  ViewfinderProps,
  'ref' | 'style' | 'onReady' | 'onBarcode'
> {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** The camera's picture with a torch, or the reason why there is none. */
export function LiveViewfinder({ title, onClose, children, ...cameraProps }: LiveViewfinderProps) {
  const { Viewfinder } = useServices().camera;
  const { status, isTorchOn, ...viewfinder } = useViewfinder();

  if (status === 'denied' || status === 'failed') {
    const problems = {
      denied: {
        title: text.capture.cameraPermissionNeeded,
        message: text.capture.cameraPermissionHelp,
        action: { label: text.capture.openSettings, onPress: viewfinder.openSettings },
      },
      failed: {
        title: text.capture.cameraFailed,
        message: text.capture.cameraFailedHelp,
        action: { label: text.common.tryAgain, onPress: viewfinder.restart },
      },
    };
    return (
      <Screen title={title} onBack={onClose}>
        <ScreenScrollView>
          <EmptyState icon="camera-outline" tone="warning" {...problems[status]} />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <ViewfinderLayout
      title={title}
      onClose={onClose}
      backdrop={
        status === 'running' && (
          <Viewfinder
            style={StyleSheet.absoluteFill}
            {...cameraProps}
            isTorchOn={isTorchOn}
            onError={viewfinder.reportFailure}
          />
        )
      }
      headerAction={
        <IconButton
          variant="viewfinder"
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? 'brandHighlight' : 'onViewfinder'}
          label={text.capture.torch}
          isSelected={isTorchOn}
          onPress={viewfinder.toggleTorch}
        />
      }
    >
      {children}
    </ViewfinderLayout>
  );
}
