import type { FormRecord } from '@rowpad/protocol/record';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useFormatter } from '@/context/FormatterContext';
import type { Formatter } from '@/format/createFormatter';
import type { Conflict } from '@/models/ChangeSummary';
import { spacing } from '@/styles/metrics';
import type { ColorName } from '@/styles/theme';
import { text } from '@/text';

function describeServerChange(record: FormRecord | null, { formatTimestamp }: Formatter): string {
  if (!record) return text.conflicts.deleted;
  if (!record.updatedAt) return text.conflicts.changedInOffice;
  const timestamp = formatTimestamp(record.updatedAt);
  return record.updatedBy ? text.conflicts.changedBy(timestamp, record.updatedBy) : timestamp;
}

/** The headings of the two columns, with who changed each side and when. */
export function ConflictSides({ conflict }: { conflict: Conflict }) {
  const formatter = useFormatter();
  return (
    <View style={styles.sides}>
      <SideHeading
        icon="phone-portrait-outline"
        color="successText"
        title={text.conflicts.mine}
        detail={formatter.formatTimestamp(conflict.createdAt)}
      />
      <SideHeading
        icon="desktop-outline"
        color="infoText"
        title={text.conflicts.server}
        detail={describeServerChange(conflict.serverRecord, formatter)}
      />
    </View>
  );
}

interface SideHeadingProps {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
}

function SideHeading({ icon, color, title, detail }: SideHeadingProps) {
  return (
    <View accessible style={styles.side}>
      <View style={styles.title}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="label" color={color}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryText">
        {detail.charAt(0).toUpperCase() + detail.slice(1)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: spacing.sm },
  side: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
