import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useInputFrameStyle } from '@/components/ui/useInputFrameStyle';
import { useTheme } from '@/context/ThemeContext';
import { text } from '@/text';

import { styles } from './Capture.styles';

interface LocationBoxProps {
  label: string;
  valueText: string | undefined;
  accuracyMetres: number | null;
  isLocating: boolean;
  isReadOnly?: boolean;
  hasError?: boolean;
  toggleLocating(): void;
}

function getTexts({ valueText, accuracyMetres, isLocating, isReadOnly }: LocationBoxProps) {
  const { locating, stopLocating, addLocation, updateLocation, noLocation } = text.capture;
  if (isLocating) return { title: locating, caption: stopLocating, action: stopLocating };
  if (!valueText) return { title: isReadOnly ? noLocation : addLocation, action: addLocation };
  const caption = accuracyMetres === null ? undefined : text.capture.accuracy(accuracyMetres);
  return { title: valueText, caption, action: updateLocation };
}

export function LocationBox(props: LocationBoxProps) {
  const { label, valueText, isLocating, isReadOnly, hasError } = props;
  const { colors } = useTheme();
  const boxStyle = [useInputFrameStyle({ hasError, isReadOnly }), styles.locationBox];
  const { title, caption, action } = getTexts(props);
  const summary = caption ? `${title}. ${caption}` : title;
  const emptyColor = isReadOnly ? 'secondaryText' : 'accent';
  useAnnouncement(caption && summary);

  const content = (
    <>
      <IconTile icon={valueText ? 'location' : 'location-outline'} />
      <View style={styles.locationTexts}>
        <AppText
          variant="cardTitle"
          color={valueText || isLocating ? 'text' : emptyColor}
          isTabular
        >
          {title}
        </AppText>
        {caption && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
    </>
  );

  if (isReadOnly) return <View style={boxStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={text.capture.fieldAction(action, label)}
      aria-valuetext={title === action ? undefined : summary}
      aria-busy={isLocating}
      onPress={() => props.toggleLocating()}
      style={boxStyle}
    >
      {content}
      {isLocating ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name="locate" color="accent" />
      )}
    </Touchable>
  );
}
