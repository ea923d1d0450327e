import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconHeading } from '@/components/ui/IconHeading';
import type { ChangeSummary } from '@/models/ChangeSummary';
import { text } from '@/text';

import { CHANGE_STATE_STYLES } from './ChangeStateTag';
import type { ChangeDescription } from './describeChange';

interface ChangeSheetProps {
  change: ChangeSummary;
  description: ChangeDescription;
  dependentCount: number;
  onEdit(): void;
  onRetry(): void;
  onDiscard(): void;
  onClose(): void;
}

function describeDiscard({ isOutcomeUnknown }: ChangeSummary, dependentCount: number): string {
  const effect = isOutcomeUnknown ? text.sync.discardUnknownOutcome : text.sync.discardMessage;
  return dependentCount > 0 ? `${effect} ${text.sync.discardDependents(dependentCount)}` : effect;
}

/** Explains an unsent change. The action most likely to get it sent comes first. */
export function ChangeSheet({
  change,
  description,
  dependentCount,
  onEdit,
  onRetry,
  onDiscard,
  onClose,
}: ChangeSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        isVisible
        isDestructive
        icon="trash-outline"
        title={text.sync.discardTitle}
        message={describeDiscard(change, dependentCount)}
        confirmLabel={text.sync.discard}
        onConfirm={onDiscard}
        onClose={onClose}
      />
    );
  }

  const editAction = change.op !== 'delete' && { label: text.sync.edit, onPress: onEdit };
  const retryAction = change.failure !== null && { label: text.common.tryAgain, onPress: onRetry };
  const actions = change.isEditable ? [editAction, retryAction] : [retryAction, editAction];
  return (
    <BottomSheet isVisible onClose={onClose}>
      <IconHeading
        {...CHANGE_STATE_STYLES[change.state]}
        title={description.title}
        message={description.summary}
      />
      <Banner
        icon="information-circle-outline"
        tone={CHANGE_STATE_STYLES[change.state].tone}
        message={description.reason ?? text.sync.keptUntilSent}
      />
      {actions
        .filter((action) => action !== false)
        .map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      <Button
        label={text.sync.discard}
        variant="outline"
        color="errorText"
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <Button label={text.common.close} variant="plain" color="secondaryText" onPress={onClose} />
    </BottomSheet>
  );
}
