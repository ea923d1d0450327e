import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag, TagRow } from '@/components/ui/Tag';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import type { ChangeSummary } from '@/models/ChangeSummary';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import { CHANGE_STATE_STYLES } from './ChangeStateTag';
import type { ChangeDescription } from './describeChange';

interface ChangeCardProps {
  change: ChangeSummary;
  description: ChangeDescription;
  onPress?(): void;
}

export function ChangeCard({ change, description, onPress }: ChangeCardProps) {
  const { isNarrow } = useScreenLayout();
  const { icon, tone } = CHANGE_STATE_STYLES[change.state];
  const tag = <Tag label={text.sync.state[change.state]} tone={tone} />;
  return (
    <Card isFlush>
      <ListRow
        icon={icon}
        tone={tone}
        title={description.title}
        subtitle={description.reason ?? description.summary}
        trailing={isNarrow ? null : tag}
        onPress={onPress}
      >
        {description.countdown && (
          <AppText variant="caption" color="warningText" isTabular>
            {description.countdown}
          </AppText>
        )}
        {change.uploadProgress !== null && (
          <View style={styles.progress}>
            <ProgressBar label={text.sync.uploadProgress} fraction={change.uploadProgress} />
          </View>
        )}
        {isNarrow && <TagRow>{tag}</TagRow>}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.xs } });
