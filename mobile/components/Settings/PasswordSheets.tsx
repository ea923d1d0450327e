import { ActionSheet } from '@/components/ui/ActionSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { text } from '@/text';

import { PasswordForm } from './PasswordForm';
import type { PasswordAction } from './usePasswordForm';

export type PasswordSheetName = PasswordAction | 'menu';

interface PasswordSheetsProps {
  openSheet: PasswordSheetName | null;
  onOpenSheet(name: PasswordSheetName | null): void;
}

export function PasswordSheets({ openSheet, onOpenSheet }: PasswordSheetsProps) {
  const close = () => onOpenSheet(null);
  const { change, remove } = text.settings.passwordActions;
  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={text.settings.devicePassword}
        actions={[
          { label: change.title, icon: 'key-outline', onPress: () => onOpenSheet('change') },
          {
            label: remove.title,
            icon: 'lock-open-outline',
            isDestructive: true,
            onPress: () => onOpenSheet('remove'),
          },
        ]}
        onClose={close}
      />
      {openSheet && openSheet !== 'menu' && (
        <BottomSheet
          isVisible
          title={text.settings.passwordActions[openSheet].title}
          onClose={close}
        >
          <PasswordForm action={openSheet} onClose={close} />
        </BottomSheet>
      )}
    </>
  );
}
