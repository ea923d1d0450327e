import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { text } from '@/text';

interface PermissionNoticeProps {
  icon: IconName;
  message: string;
  onOpenSettings(): void;
}

export function PermissionNotice({ icon, message, onOpenSettings }: PermissionNoticeProps) {
  const action = { label: text.capture.openSettings, onPress: onOpenSettings };
  return <Banner tone="warning" icon={icon} message={message} action={action} />;
}
