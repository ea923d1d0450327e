import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Connection } from '@/models/Connection';
import { useSession } from '@/store/useSession';
import { text } from '@/text';

interface RemoveConnectionSheetProps {
  connection: Connection;
  onRemove(): void;
  onReviewChanges(): void;
  onClose(): void;
}

export function RemoveConnectionSheet({
  connection,
  onRemove,
  onReviewChanges,
  onClose,
}: RemoveConnectionSheetProps) {
  const session = useSession(connection.id);
  const changeCount = useStore(session.queue, (queue) => queue.unsentCount + queue.unreadableCount);
  const draftCount = useStore(session.drafts, ({ drafts }) => drafts.length);
  const hasUnsentWork = changeCount + draftCount > 0;
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      icon={hasUnsentWork ? 'warning-outline' : 'trash-outline'}
      title={text.connections.removeTitle(connection.name)}
      message={
        hasUnsentWork
          ? text.connections.removeLossMessage(changeCount, draftCount)
          : text.connections.removeMessage
      }
      confirmLabel={hasUnsentWork ? text.connections.removeAnyway : text.connections.remove}
      onConfirm={onRemove}
      onClose={onClose}
    >
      {changeCount > 0 && (
        <Button
          label={text.connections.reviewChanges}
          variant="outline"
          onPress={onReviewChanges}
        />
      )}
    </ConfirmSheet>
  );
}
