import { setTimeout as sleep } from "node:timers/promises";
import type { Pool } from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { createRandom } from "../../dev/seed/random";
import { fetchServerRecords, readDeviceRecords } from "../support/replica-records";
import { type ServerProcesses, startServerProcesses } from "../support/server-process";
import { startLoadBalancer } from "./load-balancer";
import {
  type Client,
  createExpectedState,
  type ExpectedState,
  OPERATIONS,
  startClients,
} from "./operations";
import { scale, seed } from "./scale";
import { cutConnections, killDuringWrite } from "./server-faults";

const OPERATIONS_PER_CLIENT_FAULT = 10;
const MAX_WAITING_WRITES_PER_CLIENT = 6;
// Longer than the server's fallback nudge interval plus the longest backoff.
const CONVERGENCE_POLL_OPTIONS = { timeout: 120_000, interval: 500 };

const random = createRandom(seed);
const faultCounts = {
  kills: 0,
  killsDuringWrite: 0,
  cutConnections: 0,
  clientRestarts: 0,
  networkFaults: 0,
};

function listWaitingWrites(clients: Client[]) {
  return clients.flatMap(({ device }) => device.listOutboxEntries());
}

async function injectServerFault(
  cluster: ServerProcesses,
  faultIndex: number,
  serverIndex: number,
) {
  if (faultIndex % 2 === 1) {
    faultCounts.cutConnections += await cutConnections(cluster, serverIndex);
    return;
  }
  faultCounts.killsDuringWrite += Number(await killDuringWrite(cluster, serverIndex));
  faultCounts.kills += 1;
  await cluster.restartServer(serverIndex);
}

/** At most a third of the clients have a broken network, and the oldest fault ends first. */
async function injectClientFault(clients: Client[], disconnectedClients: Client[]) {
  const client = random.pickItem(clients);
  const fault = random.pickItem(["restart", "offline", "dropping-responses"] as const);
  if (fault === "restart") {
    faultCounts.clientRestarts += 1;
    return client.device.restart();
  }
  if (disconnectedClients.length >= clients.length / 3) {
    disconnectedClients.shift()!.device.setNetworkMode("online");
  }
  faultCounts.networkFaults += 1;
  client.device.setNetworkMode(fault);
  disconnectedClients.push(client);
}

async function runOperations(cluster: ServerProcesses, clients: Client[], expected: ExpectedState) {
  const serverFaultInterval = Math.ceil(scale.operationCount / (scale.serverFaultCount + 1));
  const disconnectedClients: Client[] = [];
  let serverFault = Promise.resolve();

  for (let index = 0; index < scale.operationCount; index += 1) {
    if (index > 0 && index % serverFaultInterval === 0) {
      await serverFault;
      serverFault = injectServerFault(cluster, index / serverFaultInterval, random.pickInteger(2));
    }
    if (index % OPERATIONS_PER_CLIENT_FAULT === 0)
      await injectClientFault(clients, disconnectedClients);

    const client = random.pickItem(clients);
    const otherMember = random.pickItem(
      clients.filter(({ member }) => member !== client.member),
    ).member;
    await random.pickItem(OPERATIONS)(client, {
      text: `Operation ${index}`,
      otherMember,
      expected,
      random,
    });

    // Backpressure spreads the writes over the faults, instead of queueing them all at the start.
    const connectedClients = clients.filter(
      (candidate) => !disconnectedClients.includes(candidate),
    );
    do await sleep(2);
    while (
      listWaitingWrites(connectedClients).length >
      clients.length * MAX_WAITING_WRITES_PER_CLIENT
    );
  }
  await serverFault;
  for (const { device } of disconnectedClients) device.setNetworkMode("online");
}

async function expectStoredState(pool: Pool, expected: ExpectedState) {
  const queryRows = async (text: string) => (await pool.query({ text, rowMode: "array" })).rows;
  const querySortedValues = async (text: string) => (await queryRows(text)).flat().sort();

  const contacts = await queryRows(`SELECT id, json_build_object('name', name, 'title', title,
    'company', company, 'notes', notes, 'isDeleted', deleted_at IS NOT NULL)
    FROM contacts WHERE linked_user_id IS NULL`);
  expect(Object.fromEntries(contacts)).toEqual(expected.contacts);

  const messages =
    await queryRows(`SELECT split_part(text, ':', 1), array_agg(text ORDER BY sequence)
    FROM messages GROUP BY 1`);
  expect(Object.fromEntries(messages)).toEqual(expected.messageTextsByPair);

  const expectedValuesByQuery = {
    "SELECT owner_id || ' ' || linked_user_id FROM contacts WHERE linked_user_id IS NOT NULL":
      expected.scannedPairs,
    "SELECT summary FROM timeline_entries WHERE kind IN ('call', 'scan')": expected.entrySummaries,
    "SELECT code FROM ticket_scans": expected.scannedTicketCodes,
    "SELECT code FROM tickets WHERE status = 'checked_in'": new Set(expected.scannedTicketCodes),
  };
  for (const [query, values] of Object.entries(expectedValuesByQuery)) {
    expect(await querySortedValues(query), query).toEqual([...values].sort());
  }
}

test(
  "no saved write is lost or doubled under faults, and every device converges",
  { timeout: scale.timeoutMs },
  async () => {
    const cluster = await startServerProcesses(2);
    onTestFinished(cluster.close);
    const balancer = await startLoadBalancer(
      cluster.servers.map(({ environment }) => Number(environment.PORT)),
    );
    onTestFinished(balancer.close);
    const expected = createExpectedState();
    const clients: Client[] = [];
    while (clients.length < scale.clientCount) {
      const member = await cluster.createMember(`Member ${clients.length}`);
      clients.push(...(await startClients(balancer.url, member, expected)));
    }
    for (const { device } of clients) onTestFinished(device.close);

    await runOperations(cluster, clients, expected);

    // Nothing here asks a device to sync: each has to recover by itself.
    await vi.waitUntil(
      () => listWaitingWrites(clients).every((entry) => entry.refusal),
      CONVERGENCE_POLL_OPTIONS,
    );
    expect(listWaitingWrites(clients)).toEqual([]);
    await expectStoredState(cluster.pool, expected);
    for (const server of cluster.servers) expect(server.isRunning(), server.getOutput()).toBe(true);
    for (const { device, member } of clients) {
      const serverRecords = await fetchServerRecords(member);
      await expect
        .poll(() => readDeviceRecords(device), CONVERGENCE_POLL_OPTIONS)
        .toEqual(serverRecords);
    }
    console.log(
      `Seed ${seed}: ${clients.length} clients converged after ${scale.operationCount} operations`,
      faultCounts,
    );
  },
);
