import type { LicenceState } from '@rowpad/protocol/api';
import type { ErrorCode } from '@rowpad/protocol/errors';
import type { FormDefinition } from '@rowpad/protocol/form';
import type { FieldValues } from '@rowpad/protocol/record';

import type { ConnectorClientFactory, ImageData } from '@/api/ConnectorClient';
import type { Clock } from '@/device/types';

import {
  createFakeClient,
  type FakeTransport,
  type Reachability,
} from './fakeConnector/createFakeClient';
import { FakeDatabase } from './fakeConnector/FakeDatabase';
import { FakeServer, type Refusal } from './fakeConnector/FakeServer';
import { createFakeClock } from './fakes/createFakeClock';

interface FakeConnectorOptions {
  forms: readonly FormDefinition[];
  rowsByTable: Record<string, FieldValues[]>;
  /** Drives stamps, timeouts and held requests. Defaults to a clock that stands still. */
  clock?: Clock;
  connectorId?: string;
  name?: string;
  /** The user of every device. Defaults to its `deviceName`. */
  user?: string;
}

/** A connector in memory that answers at any address and pairs with DEV_PAIRING_CODE. */
export function createFakeConnector({
  forms,
  rowsByTable,
  clock = createFakeClock(),
  connectorId = 'fake-connector',
  name = 'Head office',
  user,
}: FakeConnectorOptions) {
  const database = new FakeDatabase(forms, rowsByTable);
  const server = new FakeServer(database, { connectorId, name, user, clock });
  const transport: FakeTransport = {
    reachability: 'reachable',
    droppedResponseCount: 0,
    receivedChanges: [],
  };
  const createClient: ConnectorClientFactory = (_address, deviceToken) =>
    createFakeClient({ server, transport, clock }, deviceToken);

  return {
    createClient,
    receivedChanges: transport.receivedChanges,

    setReachability(reachability: Reachability) {
      transport.reachability = reachability;
      database.notifyListeners();
    },
    /** The next change is applied, and its response is lost. */
    dropNextResponse() {
      transport.droppedResponseCount += 1;
    },
    /** As after a restart: the uploads that no change has used are gone. */
    dropUploads() {
      database.uploadedIds.clear();
    },
    setLicenceState(licenceState: LicenceState) {
      server.licenceState = licenceState;
    },
    setConflicting(isConflicting: boolean) {
      server.isConflicting = isConflicting;
    },
    setChangeRefusal(refusal: Refusal | null) {
      server.changeRefusal = refusal;
    },
    setPairingRefusal(code: ErrorCode | null) {
      server.pairingRefusal = code;
    },
    revokeTokens() {
      server.usersByToken.clear();
      database.notifyListeners();
    },

    // The desktop's side. `match` selects the rows that have all of its values.
    getRows: (table: string, match: FieldValues = {}) =>
      database.findRows(table, match).map((row) => row.values),
    insertRow(table: string, values: FieldValues) {
      database.insertRow(table, values, null);
    },
    updateRows(table: string, match: FieldValues, values: FieldValues) {
      for (const row of database.findRows(table, match)) database.updateRow(row, values, null);
    },
    deleteRows(table: string, match: FieldValues) {
      for (const row of database.findRows(table, match)) database.deleteRow(table, row);
    },
    setForms(newForms: readonly FormDefinition[]) {
      database.forms = [...newForms];
      database.notifyListeners();
    },
    /** Returns the value for a blob column. */
    addImage: (image: ImageData) => database.addImage(image),
    getImage: (value: string) => database.images.get(value),
  };
}
