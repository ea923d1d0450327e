import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Called after `onClose`, so it may open another sheet. */
  onPress(): void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title?: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

export function ActionSheet({ isVisible, title, actions, onClose }: ActionSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'neutral'}
            titleColor={action.isDestructive ? 'errorText' : 'text'}
            trailing={null}
            isDisabled={action.isDisabled}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
      <Button label={text.common.cancel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
