import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useInputFrameStyle } from '@/components/ui/useInputFrameStyle';
import { text } from '@/text';

import { styles } from './Capture.styles';

interface CaptureTargetProps {
  label: string;
  icon: IconName;
  actionText: string;
  /** Shown instead of `actionText` when read-only. */
  emptyText: string;
  minHeight: number;
  isReadOnly?: boolean;
  isDisabled?: boolean;
  hasError?: boolean;
  onPress(): void;
}

/** An image or signature field without a value. */
export function CaptureTarget({ label, icon, isReadOnly, hasError, ...props }: CaptureTargetProps) {
  const frameStyle = useInputFrameStyle({ hasError, isReadOnly });

  if (isReadOnly) {
    return (
      <View style={[frameStyle, styles.emptyRow]}>
        <AppText color="secondaryText">{props.emptyText}</AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={text.capture.fieldAction(props.actionText, label)}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[
        frameStyle,
        styles.centered,
        !hasError && styles.dashed,
        { minHeight: props.minHeight },
      ]}
    >
      <IconTile icon={icon} />
      <AppText variant="cardTitle" color="accent" isCentered>
        {props.actionText}
      </AppText>
    </Touchable>
  );
}
