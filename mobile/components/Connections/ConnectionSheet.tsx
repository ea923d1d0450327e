import { formatConnectorAddress } from '@rowpad/protocol/address';
import { MAX_DEVICE_NAME_LENGTH } from '@rowpad/protocol/limits';

import { ADDRESS_INPUT_PROPS } from '@/components/Pair/addressInputProps';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Connection } from '@/models/Connection';
import { text } from '@/text';

import { RemoveConnectionSheet } from './RemoveConnectionSheet';
import { TextPromptSheet } from './TextPromptSheet';
import { useConnectionCommands } from './useConnectionCommands';

export type ConnectionSheetKind = 'actions' | 'rename' | 'address' | 'remove';

interface ConnectionSheetProps {
  connection: Connection;
  kind: ConnectionSheetKind;
  onShow(kind: ConnectionSheetKind): void;
  onClose(): void;
}

export function ConnectionSheet({ connection, kind, onShow, onClose }: ConnectionSheetProps) {
  const commands = useConnectionCommands(connection);
  const strings = text.connections;
  switch (kind) {
    case 'actions':
      return (
        <ActionSheet
          isVisible
          title={connection.name}
          onClose={onClose}
          actions={[
            { label: strings.rename, icon: 'pencil', onPress: () => onShow('rename') },
            {
              label: strings.changeAddress,
              icon: 'globe-outline',
              onPress: () => onShow('address'),
            },
            { label: strings.pairAgain, icon: 'key-outline', onPress: commands.pairAgain },
            {
              label: strings.remove,
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => onShow('remove'),
            },
          ]}
        />
      );
    case 'rename':
      return (
        <TextPromptSheet
          title={strings.renameTitle}
          label={strings.name}
          initialValue={connection.name}
          inputProps={{ maxLength: MAX_DEVICE_NAME_LENGTH, selectTextOnFocus: true }}
          onSubmit={commands.rename}
          onClose={onClose}
        />
      );
    case 'address':
      return (
        <TextPromptSheet
          title={strings.changeAddress}
          label={text.pair.address}
          hint={strings.changeAddressHint}
          initialValue={formatConnectorAddress(connection)}
          inputProps={ADDRESS_INPUT_PROPS}
          onSubmit={commands.changeAddress}
          onClose={onClose}
        />
      );
    case 'remove':
      return (
        <RemoveConnectionSheet
          connection={connection}
          onRemove={() => {
            onClose();
            void commands.remove();
          }}
          onReviewChanges={() => {
            onClose();
            commands.reviewChanges();
          }}
          onClose={onClose}
        />
      );
  }
}
