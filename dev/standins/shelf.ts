/** Where stand-ins keep what the system would: it outlives a reload, and "Delete all data". */
export type Shelf = Pick<Storage, 'getItem' | 'setItem'>;

export interface Slot<T> {
  get(): T;
  set(value: T): void;
}

export function slot<T>(shelf: Shelf, name: string, initial: T): Slot<T> {
  const key = `noonglass-dev.${name}`;
  return {
    get: () => JSON.parse(shelf.getItem(key) ?? JSON.stringify(initial)) as T,
    set: (value) => shelf.setItem(key, JSON.stringify(value)),
  };
}
