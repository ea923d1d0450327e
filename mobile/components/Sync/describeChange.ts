import type { FormDefinition } from '@rowpad/protocol/form';
import { findForm } from '@rowpad/protocol/formFields';

import type { Formatter } from '@/format/createFormatter';
import { describeErrorCode } from '@/format/describeError';
import { formatCountdown } from '@/format/formatCountdown';
import { getFieldLabel } from '@/format/getFieldLabel';
import { joinDetails } from '@/format/joinDetails';
import type { ChangeFailure, ChangeSummary, Conflict } from '@/models/ChangeSummary';
import { text } from '@/text';

export interface ChangeContext {
  forms: readonly FormDefinition[];
  conflicts: readonly Conflict[];
  formatter: Formatter;
  now: number;
}

export interface ChangeDescription {
  title: string;
  /** What was done and when. */
  summary: string;
  /** Why the change is held up, if it is. */
  reason: string | undefined;
  countdown: string | undefined;
}

function describeFailure({ code, field, formId }: ChangeFailure, { forms }: ChangeContext): string {
  const form = findForm(forms, formId);
  const message = describeErrorCode(code);
  return form && field ? `${getFieldLabel(form, field)}: ${message}` : message;
}

function describeReason(change: ChangeSummary, context: ChangeContext): string | undefined {
  if (change.state === 'done' || change.state === 'sending') return undefined;
  if (change.state === 'conflict') {
    const record = context.conflicts.find(({ summaryId }) => summaryId === change.id)?.serverRecord;
    return record === null
      ? text.sync.deletedOnServer
      : text.sync.changedBy(record?.updatedBy ?? null);
  }
  if (change.isBlocked) return text.sync.blocked;
  return change.failure ? describeFailure(change.failure, context) : undefined;
}

export function describeChange(change: ChangeSummary, context: ChangeContext): ChangeDescription {
  const { op, childCount, imageCount, nextRetryAt } = change;
  const { formatter, now } = context;
  return {
    title: joinDetails(change.formName, change.recordTitle || text.sync.untitledRecord[op]),
    summary: joinDetails(
      `${text.sync.operation[op]} ${formatter.formatTimestamp(change.createdAt)}`,
      childCount > 0 && text.sync.childCount(childCount),
      imageCount > 0 && text.sync.imageCount(imageCount),
    ),
    reason: describeReason(change, context),
    countdown:
      nextRetryAt === null
        ? undefined
        : text.sync.retryCountdown(formatCountdown(nextRetryAt - now)),
  };
}
