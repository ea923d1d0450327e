import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/context/ThemeContext';
import { text } from '@/text';

import { ControlSlot } from '../ControlSlot';
import type { FormScope } from '../FormScope';
import { getListLabel, getRecordName } from '../recordNames';
import type { ListItem } from './createListItems';
import { createSubFormStyles } from './SubForm.styles';
import { SubFormRow } from './SubFormRow';

interface SubFormItemProps<Item = ListItem> {
  scope: FormScope;
  item: Item;
  /** The record's rows are still being read. */
  isLoading: boolean;
  onExpand(subFormId: string): void;
}

export function SubFormItem({ item, ...props }: SubFormItemProps) {
  const styles = useStyles(createSubFormStyles);
  const { subForm, rows, isComplete } = item.list;
  if (item.kind === 'footer') return <SubFormFooter item={item} {...props} />;
  if (item.kind === 'row') {
    const isFirst = item.row === rows[0];
    return <SubFormRow scope={props.scope} subForm={subForm} row={item.row} isFirst={isFirst} />;
  }
  const label = getListLabel(item.list);
  return (
    <View style={styles.header}>
      <SectionTitle title={isComplete ? text.editor.subForm.title(label, rows.length) : label} />
    </View>
  );
}

function SubFormFooter(props: SubFormItemProps<Extract<ListItem, { kind: 'footer' }>>) {
  const { scope, item, isLoading, onExpand } = props;
  const styles = useStyles(createSubFormStyles);
  const { subForm, form, rows, isComplete } = item.list;
  const { add, showAll, empty, notCached } = text.editor.subForm;
  return (
    <View>
      <View style={[styles.cardPart, styles.lastPart, rows.length === 0 && styles.firstPart]}>
        {!isComplete && (
          <FooterLine
            icon={isLoading ? 'time-outline' : 'cloud-offline-outline'}
            label={isLoading ? text.common.loading : notCached}
            hasDivider={rows.length > 0}
          />
        )}
        {isComplete && rows.length === 0 && <FooterLine icon="list-outline" label={empty} />}
        {item.hasHiddenRows && (
          <FooterLine
            icon="chevron-down-circle-outline"
            label={showAll(rows.length)}
            hasDivider
            onPress={() => onExpand(subForm.id)}
          />
        )}
        {!scope.isReadOnly && !form.readOnly && (
          <FooterLine
            icon="add-circle"
            label={add(getRecordName(form, text.editor.row))}
            hasDivider
            onPress={() => scope.openRow(subForm)}
          />
        )}
      </View>
      <View style={styles.totals}>
        {item.totals.map((control) => (
          <ControlSlot key={control.id} scope={scope} control={control} />
        ))}
      </View>
    </View>
  );
}

interface FooterLineProps {
  icon: IconName;
  label: string;
  hasDivider?: boolean;
  /** Without it, the line is a note. */
  onPress?(): void;
}

function FooterLine({ icon, label, hasDivider, onPress }: FooterLineProps) {
  const styles = useStyles(createSubFormStyles);
  const color = onPress ? 'accent' : 'secondaryText';
  const content = (
    <>
      <Icon name={icon} size={24} color={color} />
      <AppText variant={onPress ? 'cardTitle' : 'detail'} color={color} style={styles.shrinking}>
        {label}
      </AppText>
    </>
  );
  return (
    <>
      {hasDivider && <Divider />}
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </>
  );
}
