export interface PushService {
  register: (token: string) => Promise<void>;
  onMessage: (handler: (message: unknown) => void) => () => void;
}
