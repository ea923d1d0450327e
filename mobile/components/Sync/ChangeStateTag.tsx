import type { IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import type { ChangeSummary } from '@/models/ChangeSummary';
import type { Tone } from '@/styles/theme';
import { text } from '@/text';

type ChangeState = ChangeSummary['state'];

export const CHANGE_STATE_STYLES: Record<ChangeState, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'time-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  conflict: { icon: 'git-compare-outline', tone: 'error' },
  done: { icon: 'checkmark', tone: 'success' },
};

export function ChangeStateTag({ state }: { state: ChangeState }) {
  return <Tag label={text.sync.state[state]} {...CHANGE_STATE_STYLES[state]} />;
}
