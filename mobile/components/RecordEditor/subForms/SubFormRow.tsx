import type { SubForm } from '@rowpad/protocol/form';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/context/FormatterContext';
import { useStyles } from '@/context/ThemeContext';
import type { EvaluatedRecord } from '@/editor/EditEvaluator';
import { isEmptyEdit } from '@/editor/recordEdits';
import { text } from '@/text';

import type { FormScope } from '../FormScope';
import { createSubFormStyles } from './SubForm.styles';
import { summarizeRow } from './summarizeRow';

interface SubFormRowProps {
  scope: FormScope;
  subForm: SubForm;
  row: EvaluatedRecord;
  isFirst: boolean;
}

export const SubFormRow = memo(function SubFormRow(props: SubFormRowProps) {
  const { scope, subForm, row, isFirst } = props;
  const styles = useStyles(createSubFormStyles);
  const { title, detail, amount } = summarizeRow(row, subForm.childField, useFormatter());
  const editLabel = row.edit.base ? text.editor.subForm.edited : text.editor.subForm.added;
  const tag = isEmptyEdit(row.edit) ? undefined : editLabel;
  return (
    <View style={[styles.cardPart, isFirst && styles.firstPart]}>
      {!isFirst && <Divider />}
      <Touchable
        aria-label={[title, tag, detail, amount].filter(Boolean).join(', ')}
        onPress={() => scope.openRow(subForm, row.edit)}
        style={styles.row}
      >
        <View style={styles.rowText}>
          <View style={styles.titleLine}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.shrinking}>
              {title}
            </AppText>
            {tag && <Tag label={tag} tone="info" />}
          </View>
          {detail ? (
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
        </View>
        {amount ? (
          <AppText variant="cardTitle" isTabular style={styles.amount}>
            {amount}
          </AppText>
        ) : null}
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </View>
  );
});
