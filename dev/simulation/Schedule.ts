import type { ConnectorProcess, CrashPoint } from './ConnectorProcess';
import { EDITED_FIELDS, type OfficeDatabase } from './OfficeDatabase';
import { Oracle, PromiseViolation } from './Oracle';
import { Random } from './Random';
import { flushPromises, SimulatedDevice, type Packet } from './SimulatedDevice';
import { SimulatedUser } from './SimulatedUser';

const DEVICE_NAMES = ['ann', 'bob', 'cy'];
const STEP_COUNT = 24;
const MAX_DRAIN_ROUND_COUNT = 60;
const MAX_WRITES_UNTIL_CRASH = 8;
const CLOCK_STEPS_MS = [1_000, 5_000, 30_000, 120_000];
const MAX_CLOCK_CHANGE_MS = 48 * 3_600_000;
/** A restart costs as much as a whole schedule, so only this share of the schedules has them. */
const CONNECTOR_CRASH_SHARE = 0.15;

type Step = (user: SimulatedUser) => unknown;

export type EventCounts = Record<string, number>;

/** One seeded interleaving of three users, a desktop writer, the network and crashes. */
export class Schedule {
  readonly users: SimulatedUser[];
  private readonly random: Random;
  private readonly oracle: Oracle;
  private readonly packets: Packet[] = [];
  private readonly hasConnectorCrashes: boolean;
  private desktopTokenCount = 0;

  constructor(
    seed: number,
    private readonly database: OfficeDatabase,
    private readonly connector: ConnectorProcess,
    private readonly eventCounts: EventCounts,
  ) {
    database.resetRows();
    this.random = new Random(seed);
    this.oracle = new Oracle(database.readRows());
    this.hasConnectorCrashes = this.random.isChosen(CONNECTOR_CRASH_SHARE);
    this.users = DEVICE_NAMES.map(
      (name) =>
        new SimulatedUser(
          new SimulatedDevice(name, this.random, this.packets),
          this.oracle,
          this.random,
        ),
    );
  }

  /** Rejects with a PromiseViolation. */
  async run(): Promise<void> {
    for (const { device } of this.users) await device.launch();
    const steps = this.createSteps();
    for (let index = 0; index < STEP_COUNT; index += 1) {
      const user = this.random.pickItem(this.users);
      if (user?.device.isAlive) await this.random.pickWeighted(steps)?.(user);
      else await user?.device.launch();
      await flushPromises();
      if (user?.device.isAlive) user.checkNothingLost();
      for (let count = this.random.getInteger(4); count > 0; count -= 1) await this.forwardPacket();
    }
    await this.drainQueues();
  }

  /** Delivers every packet without a fault. */
  async deliverAllPackets(): Promise<void> {
    await flushPromises();
    for (let packet = this.takePacket(); packet; packet = this.takePacket()) {
      packet.respond(await this.deliverPacket(packet));
      await flushPromises();
    }
  }

  private createSteps(): [number, Step][] {
    const { random } = this;
    return [
      [16, (user) => user.writeDraft().then(() => user.device.isAlive && user.saveDraft())],
      [4, (user) => user.writeDraft()],
      [4, (user) => user.saveDraft()],
      [2, (user) => user.deleteOrder()],
      [3, (user) => user.browseOrders()],
      [8, (user) => user.resolveConflict()],
      [3, (user) => user.repairChange()],
      [1, (user) => user.discardChange()],
      [5, ({ device }) => void device.session.syncNow()],
      [4, () => this.writeAsDesktop()],
      [3, ({ device }) => device.services.network.setConnected(random.isChosen(0.6))],
      [4, ({ device }) => device.services.clock.advance(random.pickItem(CLOCK_STEPS_MS) ?? 0)],
      [2, ({ device }) => this.changeClock(device)],
      [
        4,
        ({ device }) => (device.writesUntilCrash = 1 + random.getInteger(MAX_WRITES_UNTIL_CRASH)),
      ],
      [1, ({ device }) => device.kill()],
    ];
  }

  private countEvent(name: string): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  private changeClock({ services: { clock } }: SimulatedDevice): void {
    clock.setNow(
      clock.getNow() + this.random.getInteger(2 * MAX_CLOCK_CHANGE_MS) - MAX_CLOCK_CHANGE_MS,
    );
  }

  private writeAsDesktop(): void {
    const { database, random } = this;
    const createToken = () => `desk${(this.desktopTokenCount += 1)}`;
    const tokens = { tag: createToken(), first: createToken(), second: createToken() };
    const row = random.pickItem(database.readRows());
    if (!row || random.isChosen(0.1)) database.insertOrder(tokens);
    else if (random.isChosen(0.15)) database.insertLine(tokens, row.orderId);
    else if (random.isChosen(0.15)) database.deleteRow(row);
    else database.updateRow(row, random.pickItem(EDITED_FIELDS) ?? 'first', tokens.first);
    this.oracle.observeRows(database.readRows(), null);
  }

  private takePacket(): Packet | undefined {
    return this.packets.splice(this.random.getInteger(this.packets.length), 1)[0];
  }

  private async deliverPacket({ request, deviceName }: Packet, crashPoint?: CrashPoint) {
    const response = await this.connector.handleRequest(request, crashPoint);
    if (request.url !== '/changes') return response;
    this.countEvent(response ? `status ${response.statusCode}` : `crash ${crashPoint}`);
    this.oracle.observeRows(this.database.readRows(), deviceName);
    if (!response && crashPoint === 'after_commit') this.oracle.markLastInsertUnsettled();
    return response;
  }

  private pickCrashPoint({ request }: Packet): CrashPoint | undefined {
    if (!this.hasConnectorCrashes || request.url !== '/changes' || !this.random.isChosen(0.15))
      return undefined;
    return this.random.isChosen(0.5) ? 'after_intent' : 'after_commit';
  }

  private async forwardPacket(): Promise<void> {
    const { random } = this;
    const packet = this.takePacket();
    if (!packet) return;
    const isChange = packet.request.url === '/changes';
    // A copy arrives at any later step, when its sender has long had an answer or a timeout.
    if (isChange && random.isChosen(0.15)) {
      this.countEvent('duplicate delivery');
      this.packets.push({ ...packet, respond: () => undefined });
    }
    const fault = random.pickWeighted([
      [1, 'dropped request'],
      [isChange ? 2 : 0.5, 'dropped response'],
      [8, null],
    ]);
    if (fault && isChange) this.countEvent(fault);
    const crashPoint = this.pickCrashPoint(packet);
    const response =
      fault === 'dropped request' ? undefined : await this.deliverPacket(packet, crashPoint);
    packet.respond(fault ? undefined : response);
    // The desktop writes while the connector is down, before it can settle the open intent.
    if (crashPoint && !response && random.isChosen(0.5)) this.writeAsDesktop();
    await flushPromises();
  }

  /** With the faults ended, users who settle what the app shows must reach an empty queue. */
  private async drainQueues(): Promise<void> {
    for (const { device } of this.users) {
      device.writesUntilCrash = Infinity;
      device.services.network.setConnected(true);
      if (!device.isAlive) await device.launch();
    }
    const hasWork = ({ device: { session } }: SimulatedUser) =>
      session.queue.getState().unsentCount + session.drafts.getState().drafts.length > 0;
    for (let round = 0; this.users.some(hasWork) || this.packets.length > 0; round += 1) {
      if (round === MAX_DRAIN_ROUND_COUNT)
        throw new PromiseViolation('stuck', 'a queue does not empty');
      for (const user of this.users.filter(hasWork)) {
        for (const step of ['saveDraft', 'resolveConflict', 'repairChange'] as const) {
          user[step]();
          await flushPromises();
        }
        if (round % 5 === 0) void user.device.session.syncNow();
      }
      await this.deliverAllPackets();
    }
    for (const user of this.users) user.checkNothingLost();
  }
}
