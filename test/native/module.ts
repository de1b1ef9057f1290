import { EventEmitter } from 'node:events';

/** What every Expo module's native side has: events. Subclasses follow the Swift and Kotlin. */
export class FakeModule {
  private readonly events = new EventEmitter();

  constructor(protected readonly platform: string) {}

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
