import { EventEmitter } from 'node:events';

/** The native side of an Expo module that sends events. */
export class FakeModule {
  private readonly events = new EventEmitter();

  addListener(name: string, listener: (event: unknown) => void): { remove: () => void } {
    this.events.on(name, listener);

    return { remove: () => void this.events.off(name, listener) };
  }

  emit(name: string, event: object): void {
    this.events.emit(name, event);
  }
}

/** A rejection as Expo's native side words it. */
export function codedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
