import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { sizes } from '@/styles/metrics';
import { text } from '@/text';

import type { FormScope } from './FormScope';

interface EditorFooterProps {
  scope: FormScope;
  /** Names the previous and next buttons for screen readers. */
  recordName: string;
  hasNeighbours: boolean;
  saveLabel: string;
  isBusy?: boolean;
}

export function EditorFooter(props: EditorFooterProps) {
  const { scope, recordName, hasNeighbours, saveLabel, isBusy } = props;
  const stepProps = {
    variant: 'filled',
    size: sizes.button,
    isDisabled: !hasNeighbours,
    style: scope.isReadOnly && styles.growing,
  } as const;
  return (
    <>
      <IconButton
        {...stepProps}
        icon="chevron-back"
        label={text.editor.previous(recordName)}
        onPress={() => scope.runAction('prev')}
      />
      <IconButton
        {...stepProps}
        icon="chevron-forward"
        label={text.editor.next(recordName)}
        onPress={() => scope.runAction('next')}
      />
      {!scope.isReadOnly && (
        <Button
          label={saveLabel}
          icon="checkmark"
          isBusy={isBusy}
          onPress={() => scope.runAction('save')}
          style={styles.growing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ growing: { flex: 1 } });
