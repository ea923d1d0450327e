import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ViewfinderLayout } from '@/components/Camera/ViewfinderLayout';
import { useTheme } from '@/context/ThemeContext';

import { styles } from './Capture.styles';
import { useZoom } from './useZoom';

interface ImageViewerProps {
  title: string;
  uri: string;
  /** A desktop program may have stored the ink on a transparent background. */
  isSignature: boolean;
  onClose(): void;
}

export function ImageViewer({ title, uri, isSignature, onClose }: ImageViewerProps) {
  const { colors } = useTheme();
  const { gesture, zoomStyle } = useZoom();
  const signatureStyle = [styles.viewerSignature, { backgroundColor: colors.paper }];

  const backdrop = (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewer}>
        <Animated.Image
          accessible
          aria-label={title}
          source={{ uri }}
          resizeMode="contain"
          style={[isSignature ? signatureStyle : StyleSheet.absoluteFill, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
  return <ViewfinderLayout title={title} backdrop={backdrop} onClose={onClose} />;
}
