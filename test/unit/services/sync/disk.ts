import { sumBy } from 'es-toolkit';
import type { KeyValueStorage } from '../../../../src/services/sync/model';

/** A device's disk, which outlives each run of the app. */
export class Disk {
  readonly items = new Map<string, string>();
  capacity = Infinity;

  used() {
    return sumBy([...this.items.values()], (value) => value.length);
  }

  /** Writes are silently lost once `mayWrite` says no, as they are after a crash. */
  storage(mayWrite: () => boolean = () => true): KeyValueStorage {
    const { items } = this;
    const removeItem = async (key: string) => void (mayWrite() && items.delete(key));
    return {
      getAllKeys: async () => [...items.keys()],
      multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null] as const),
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => {
        const growth = value.length - (items.get(key)?.length ?? 0);
        if (growth > 0 && this.used() + growth > this.capacity)
          throw new Error('The quota has been exceeded.');
        if (mayWrite()) items.set(key, value);
      },
      removeItem,
      multiRemove: async (keys) => void (await Promise.all(keys.map(removeItem))),
    };
  }
}
