import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { askToSignIn } from '@/src/store/signInRequest';

/** Runs an action at once for a member. A guest is told why to sign in, and it goes on after. */
export function useAsMember(): (
  reason: string,
  action: () => unknown,
  routeToLog?: string,
) => void {
  const { session } = useRuntime();

  return (reason, action, routeToLog) => {
    if (session.account) action();
    else askToSignIn({ reason, action, routeToLog });
  };
}
