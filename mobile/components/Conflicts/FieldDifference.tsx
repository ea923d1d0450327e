import type { FormDefinition } from '@rowpad/protocol/form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { getFieldLabel } from '@/format/getFieldLabel';
import type { Conflict } from '@/models/ChangeSummary';
import { spacing } from '@/styles/metrics';
import type { ConnectionSession } from '@/sync/types';
import { text } from '@/text';

import { TextCell, ValueCell } from './ValueCell';

interface FieldDifferenceProps {
  session: ConnectionSession;
  form: FormDefinition;
  conflict: Conflict;
  field: string;
}

/** The local and the server value of one field, side by side. */
export function FieldDifference({ session, form, conflict, field }: FieldDifferenceProps) {
  const strings = text.conflicts;
  const { key, localValues, localLookupTexts, serverRecord } = conflict;
  const label = getFieldLabel(form, field);
  const localLabel = `${label}, ${strings.mine}`;
  const serverLabel = `${label}, ${strings.server}`;
  const isDelete = conflict.op === 'delete';
  const isChangedLocally = !isDelete && conflict.changedFields.includes(field);
  const source = { session, form, field };
  return (
    <Field label={label} hint={isChangedLocally || isDelete ? undefined : strings.keptEitherWay}>
      <View style={styles.cells}>
        {isChangedLocally ? (
          <ValueCell
            {...source}
            record={{ key, values: localValues, lookupTexts: localLookupTexts }}
            label={localLabel}
            tone="success"
          />
        ) : (
          <TextCell
            label={localLabel}
            tone="neutral"
            value={isDelete ? strings.deleted : strings.notChanged}
          />
        )}
        {serverRecord ? (
          <ValueCell {...source} record={serverRecord} label={serverLabel} tone="info" />
        ) : (
          <TextCell label={serverLabel} tone="neutral" value={strings.deleted} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ cells: { flexDirection: 'row', gap: spacing.sm } });
