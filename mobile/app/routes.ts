import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FieldValues } from '@rowpad/protocol/record';

import type { RecordListOptions } from '@/sync/types';

/** What the record editor opens. */
export type EditorTarget =
  | { kind: 'new'; initialValues?: FieldValues }
  | { kind: 'existing'; key: string; list?: RecordListOptions }
  | { kind: 'draft'; draftId: string }
  | { kind: 'change'; changeId: string };

export type ConnectionTabParamList = {
  Forms: undefined;
  Sync: undefined;
};

export type RootStackParamList = {
  Connections: undefined;
  /** With `connectionId`, re-pairs that connection. */
  Pair: { connectionId?: string } | undefined;
  Connection: { connectionId: string } & Partial<NavigatorScreenParams<ConnectionTabParamList>>;
  RecordList: { connectionId: string; formId: string };
  RecordEditor: { connectionId: string; formId: string; target: EditorTarget };
  Conflicts: { connectionId: string };
  Settings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
