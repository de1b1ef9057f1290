import { create, type StoreApi, type UseBoundStore } from 'zustand';

const restarts = new Set<() => void>();

/** State that belongs to whoever is using the app. It starts afresh when a member leaves. */
export function personalStore<State>(initial: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initial);
  restarts.add(() => store.setState(initial, true));

  return store;
}

export function restartPersonalStores(): void {
  for (const restart of restarts) restart();
}
