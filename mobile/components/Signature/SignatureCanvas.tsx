import { View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useStyles } from '@/context/ThemeContext';
import { text } from '@/text';

import { Ink } from './Ink';
import { createStyles } from './SignaturePad.styles';
import type { Stroke } from './strokes';
import { useStrokeInput } from './useStrokeInput';

interface SignatureCanvasProps {
  strokes: readonly Stroke[];
  onStroke(stroke: Stroke): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function SignatureCanvas({ strokes, onStroke, onLayout }: SignatureCanvasProps) {
  const styles = useStyles(createStyles);
  const { activeStroke, responderProps } = useStrokeInput(onStroke);

  return (
    <View
      accessible
      role="img"
      aria-label={text.capture.signatureArea}
      onLayout={onLayout}
      style={styles.canvas}
      {...responderProps}
    >
      <View style={styles.drawing}>
        <View style={styles.guide}>
          {strokes.length === 0 && (
            <AppText variant="caption" color="ink" isCentered>
              {text.capture.signHere}
            </AppText>
          )}
        </View>
        <Ink strokes={activeStroke.length > 0 ? [...strokes, activeStroke] : strokes} />
      </View>
    </View>
  );
}
