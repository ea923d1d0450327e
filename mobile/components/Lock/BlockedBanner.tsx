import { Banner } from '@/components/ui/Banner';
import { formatCountdown } from '@/format/formatCountdown';
import { text } from '@/text';

export function BlockedBanner({ secondsLeft }: { secondsLeft: number }) {
  const message = text.lock.blockedCountdown(formatCountdown(secondsLeft * 1000));
  return <Banner tone="error" icon="timer-outline" title={text.lock.blocked} message={message} />;
}
