import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { text } from '@/text';

interface UnsavedInputSheetProps {
  title: string;
  keepLabel: string;
  onKeep(): void;
  onKeepAsDraft?(): void;
  onDiscard(): void;
  onClose(): void;
}

export function UnsavedInputSheet(props: UnsavedInputSheetProps) {
  const { title, keepLabel, onKeep, onKeepAsDraft, onDiscard, onClose } = props;
  const { prompts } = text.editor;
  return (
    <ConfirmSheet
      isVisible
      icon="create-outline"
      tone="warning"
      title={title}
      message={prompts.unsavedMessage}
      confirmLabel={keepLabel}
      cancelLabel={prompts.keepEditing}
      onConfirm={onKeep}
      onClose={onClose}
    >
      {onKeepAsDraft && (
        <Button label={prompts.keepAsDraft} variant="outline" onPress={onKeepAsDraft} />
      )}
      <Button label={prompts.discard} variant="outline" color="errorText" onPress={onDiscard} />
    </ConfirmSheet>
  );
}
