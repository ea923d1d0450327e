import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/styles/metrics';
import { text } from '@/text';

import type { FormScope } from './FormScope';

export interface EditorButtonsProps {
  /** Names the previous and next buttons for screen readers. */
  recordName: string;
  hasNeighbours: boolean;
  saveLabel: string;
  isBusy?: boolean;
}

interface PlacementProps {
  scope: FormScope;
  /** In landscape a footer would cost a row of controls, and the keyboard would cover it. */
  isInHeader: boolean;
}

/** Previous, next and Save. */
export function EditorButtons(props: EditorButtonsProps & PlacementProps) {
  const { scope, recordName, hasNeighbours, saveLabel, isBusy, isInHeader } = props;
  const footerStyle = scope.isReadOnly && styles.growing;
  const stepProps = isInHeader
    ? ({ variant: 'header' } as const)
    : ({ variant: 'filled', size: sizes.button, style: footerStyle } as const);
  return (
    <>
      <IconButton
        {...stepProps}
        icon={isInHeader ? 'chevron-up' : 'chevron-back'}
        label={text.editor.previous(recordName)}
        isDisabled={!hasNeighbours}
        onPress={() => scope.runAction('prev')}
      />
      <IconButton
        {...stepProps}
        icon={isInHeader ? 'chevron-down' : 'chevron-forward'}
        label={text.editor.next(recordName)}
        isDisabled={!hasNeighbours}
        onPress={() => scope.runAction('next')}
      />
      {!scope.isReadOnly && (
        <Button
          label={saveLabel}
          icon="checkmark"
          variant={isInHeader ? 'secondary' : 'primary'}
          isBusy={isBusy}
          onPress={() => scope.runAction('save')}
          style={isInHeader ? styles.headerSave : styles.growing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
  headerSave: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xxl },
});
