import type { FormDefinition } from '@rowpad/protocol/form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { describeErrorCode } from '@/format/describeError';
import type { Conflict } from '@/models/ChangeSummary';
import { spacing } from '@/styles/metrics';
import type { ConnectionSession } from '@/sync/types';
import { text } from '@/text';

import { compareFields } from './compareFields';
import { ConflictSides } from './ConflictSides';
import { FieldDifference } from './FieldDifference';
import { SameFields } from './SameFields';

interface ConflictCardProps {
  session: ConnectionSession;
  /** Undefined if the form was removed on the desktop. */
  form: FormDefinition | undefined;
  conflict: Conflict;
  isDisabled: boolean;
  onResolve(choice: 'mine' | 'server'): void;
}

export function ConflictCard({
  session,
  form,
  conflict,
  isDisabled,
  onResolve,
}: ConflictCardProps) {
  const strings = text.conflicts;
  const deletionNotice = conflict.serverRecord
    ? conflict.op === 'delete' && strings.deletedOnPhone
    : strings.deletedOnServer;
  return (
    <Card isRaised>
      <View>
        <AppText role="heading" variant="title">
          {conflict.recordTitle || text.records.untitled}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {form?.name ?? describeErrorCode('unknown_form')}
        </AppText>
      </View>
      {deletionNotice ? (
        <Banner tone="warning" icon="trash-outline" message={deletionNotice} />
      ) : (
        <Divider />
      )}
      <ConflictSides conflict={conflict} />
      {form && <FieldList session={session} form={form} conflict={conflict} />}
      <View style={styles.choices}>
        <Button
          label={strings.keepMine}
          variant="outline"
          color="successText"
          isDisabled={isDisabled}
          onPress={() => onResolve('mine')}
          style={styles.choice}
        />
        <Button
          label={strings.keepServer}
          variant="outline"
          color="infoText"
          isDisabled={isDisabled}
          onPress={() => onResolve('server')}
          style={styles.choice}
        />
      </View>
    </Card>
  );
}

function FieldList(props: {
  session: ConnectionSession;
  form: FormDefinition;
  conflict: Conflict;
}) {
  const { form, conflict } = props;
  const { differingFields, sameFields } = compareFields(form, conflict);
  return (
    <>
      {differingFields.map((field) => (
        <FieldDifference key={field} {...props} field={field} />
      ))}
      {conflict.serverRecord && sameFields.length > 0 && (
        <SameFields form={form} record={conflict.serverRecord} fields={sameFields} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1, paddingHorizontal: spacing.xs },
});
