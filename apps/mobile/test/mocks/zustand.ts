const zustand = jest.requireActual("zustand");

const stores = new Set();

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

/** Zustand's `create`, plain or curried, with each store tracked for `resetAllStores`. */
export const create = (initializer) =>
  initializer ? createTrackedStore(initializer) : createTrackedStore;

export function resetAllStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
