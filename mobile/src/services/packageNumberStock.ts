import {leasePackageNumbersCallable} from '@postnook/domain/packageNumbers/callables';
import {
  LEASE_USE_PERIOD_MS,
  MAX_LEASE_SIZE,
  leasedNumberSchema,
  type LeasedNumber,
} from '@postnook/domain/packageNumbers/packageNumber';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {partition} from 'es-toolkit/array';
import {z} from 'zod';
import type {ConnectionStore} from '@app/store/connectionStore';
import type {Backend} from './backend';
import type {KeyValueStorage} from './services';

/** The phone leases more numbers when it has fewer than this, which is enough for a delivery without a connection. */
const MIN_STOCK_SIZE = 30;
const REFILL_INTERVAL_MS = MINUTE_MS;

const stockSchema = z.object({
  version: z.literal(1),
  /** In the order of use. */
  numbers: z.array(leasedNumberSchema.extend({leasedAt: z.number()})),
  /** The id of a request whose response has not been stored. The next request repeats it. */
  pendingLeaseId: z.string().nullable(),
});

type Stock = z.infer<typeof stockSchema>;

const EMPTY_STOCK: Stock = {version: 1, numbers: [], pendingLeaseId: null};

/** An unreadable stock counts as empty: the server reclaims its numbers when their leases expire. */
function parseStock(json: string | null): Stock {
  try {
    return json ? stockSchema.parse(JSON.parse(json)) : EMPTY_STOCK;
  } catch {
    return EMPTY_STOCK;
  }
}

interface PackageNumberStockDependencies {
  storage: KeyValueStorage;
  connectionStore: ConnectionStore;
  backend: Pick<Backend, 'call'>;
  createId(): string;
  getTime?: () => number;
}

/** Keeps package numbers that the server has leased to this phone, so that the shutter has one also offline. */
export function createPackageNumberStock(dependencies: PackageNumberStockDependencies) {
  const {storage, connectionStore, backend, createId, getTime = Date.now} = dependencies;
  let activeOrgId: string | null = null;
  let lastUpdate: Promise<unknown> = Promise.resolve();
  let runningRefill: Promise<void> | null = null;

  const isUsable = ({leasedAt}: Stock['numbers'][number]) => getTime() - leasedAt < LEASE_USE_PERIOD_MS;

  /** Runs updates one at a time, and resolves with `result` once `stock` is stored. */
  function updateStock<Result>(orgId: string, update: (stock: Stock) => {stock?: Stock; result: Result}) {
    const storageKey = `packageNumbers:${orgId}`;
    const currentUpdate = lastUpdate.then(async () => {
      const {stock, result} = update(parseStock(await storage.getItem(storageKey)));
      if (stock) await storage.setItem(storageKey, JSON.stringify(stock));
      return result;
    });
    lastUpdate = currentUpdate.catch(() => undefined);
    return currentUpdate;
  }

  async function leaseNumbers(orgId: string): Promise<void> {
    const request = await updateStock(orgId, stock => {
      const [usableNumbers, returnedNumbers] = partition(stock.numbers, isUsable);
      if (usableNumbers.length >= MIN_STOCK_SIZE) return {result: null};
      const leaseId = stock.pendingLeaseId ?? createId();
      const count = MAX_LEASE_SIZE - usableNumbers.length;
      return {stock: {...stock, pendingLeaseId: leaseId}, result: {leaseId, count, returnedNumbers}};
    });
    // A request goes out under whoever is signed in.
    if (!request || orgId !== activeOrgId) return;

    const {numbers} = await backend.call(leasePackageNumbersCallable, request);
    const returnedLeaseIds = new Set(request.returnedNumbers.map(({leaseId}) => leaseId));
    const addedNumbers = numbers.map(number => ({number, leaseId: request.leaseId, leasedAt: getTime()}));
    await updateStock(orgId, stock => {
      const keptNumbers = stock.numbers.filter(({leaseId}) => !returnedLeaseIds.has(leaseId));
      return {stock: {...stock, numbers: [...keptNumbers, ...addedNumbers], pendingLeaseId: null}, result: null};
    });
  }

  /** Leases numbers if the stock is low. It never rejects, because the next refill repeats a failed one. */
  async function refillStock(): Promise<void> {
    if (!activeOrgId || !connectionStore.getState().isConnected) return;
    runningRefill ??= leaseNumbers(activeOrgId)
      .catch(() => undefined)
      .finally(() => (runningRefill = null));
    await runningRefill;
  }

  return {
    refillStock,

    /** Keeps numbers of `orgId` in stock until the returned function is called. */
    start(orgId: string): () => void {
      activeOrgId = orgId;
      const timer = setInterval(() => void refillStock(), REFILL_INTERVAL_MS);
      const unsubscribe = connectionStore.subscribe(() => void refillStock());
      void refillStock();
      return () => {
        activeOrgId = null;
        clearInterval(timer);
        unsubscribe();
      };
    },

    /**
     * Removes a number from the stored stock and returns it, without waiting for the network. Returns `null` when
     * numbers are off. It also does when the stock is empty or cannot be stored; the server then chooses the number.
     */
    async takeNumber(): Promise<LeasedNumber | null> {
      if (!activeOrgId) return null;
      const leasedNumber = await updateStock(activeOrgId, stock => {
        const entry = stock.numbers.find(isUsable);
        if (!entry) return {result: null};
        const numbers = stock.numbers.filter(otherEntry => otherEntry !== entry);
        return {stock: {...stock, numbers}, result: {number: entry.number, leaseId: entry.leaseId}};
      }).catch(() => null);
      void refillStock();
      return leasedNumber;
    },
  };
}

export type PackageNumberStock = ReturnType<typeof createPackageNumberStock>;
