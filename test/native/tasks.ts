import { FakeModule } from './module';

const AVAILABLE = 2;

/** The native sides of expo-background-task and expo-task-manager, which share their list. */
export class FakeTasks extends FakeModule {
  readonly __expo_module_name__ = 'ExpoTaskManager';
  readonly EVENT_NAME = 'TaskManager.executeTask';

  readonly registered = new Map<string, object>();
  private finish?: (result: number) => void;

  /** The system grants the app some time. Gives what the task reports once it is over. */
  wake(): Promise<number> {
    const [taskName] = this.registered.keys();

    return new Promise((resolve) => {
      this.finish = resolve;
      this.emit(this.EVENT_NAME, { executionInfo: { eventId: 'event', taskName } });
    });
  }

  async getStatusAsync(): Promise<number> {
    return AVAILABLE;
  }

  async isTaskRegisteredAsync(name: string): Promise<boolean> {
    return this.registered.has(name);
  }

  async registerTaskAsync(name: string, options: object): Promise<void> {
    this.registered.set(name, options);
  }

  async notifyTaskFinishedAsync(_name: string, { result }: { result: number }): Promise<void> {
    this.finish?.(result);
  }
}
