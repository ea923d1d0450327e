import { Banner } from '@/components/ui/Banner';
import { text } from '@/text';

const SECONDS_PER_MINUTE = 60;

export function BlockedBanner({ secondsLeft }: { secondsLeft: number }) {
  const minutes = Math.floor(secondsLeft / SECONDS_PER_MINUTE);
  const seconds = String(secondsLeft % SECONDS_PER_MINUTE).padStart(2, '0');
  return (
    <Banner
      tone="error"
      icon="timer-outline"
      title={text.lock.blocked}
      message={text.lock.blockedCountdown(`${minutes}:${seconds}`)}
    />
  );
}
