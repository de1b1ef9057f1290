import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import type { Write } from '@/src/lib/sync/kinds';
import { sayNotSaved } from '@/src/store/toasts';

/** Saves writes on the phone and queues them. If that fails it says so, and gives false. */
export function useWrite(): (...writes: Write[]) => Promise<boolean> {
  const { session } = useRuntime();

  return async (...writes) => {
    try {
      // Looked up now and not at render: a guest may have signed in since the tap.
      if (!session.account) throw new Error('A guest cannot write');
      await session.account.write(...writes);

      return true;
    } catch (error) {
      console.error(error);
      sayNotSaved();

      return false;
    }
  };
}
