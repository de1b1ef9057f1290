import { personalStore } from './personal';

interface SignInRequest {
  /** A heading that says what signing in is for. */
  reason: string;
  /** What the guest was about to do. */
  action?: () => unknown;
  /** The route that they were about to check in, which the welcome must not log as well. */
  routeToLog?: string;
}

/** The request stays after it closes, so that its words do while the sheet slides away. */
export const useSignInRequest = personalStore<SignInRequest & { open: boolean }>({
  open: false,
  reason: '',
});

export function askToSignIn(request: SignInRequest): void {
  useSignInRequest.setState({ ...request, open: true }, true);
}

export function closeSignInRequest(): void {
  useSignInRequest.setState({ open: false, routeToLog: undefined });
}
