import { hash } from 'node:crypto';

/** Every choice of a history comes from its seed, so one that fails can be played again. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to, but not including, the limit. */
  below(limit: number): number {
    return Number.parseInt(this.digits(8), 16) % limit;
  }

  oneIn(times: number): boolean {
    return this.below(times) === 0;
  }

  pick<Items extends readonly [unknown, ...unknown[]]>(items: Items): Items[number];
  pick<Item>(items: readonly Item[]): Item | undefined;
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length)];
  }

  /** One of the keys, each as likely as its weight. */
  weighted<Key extends string>(weights: Record<Key, number>): Key {
    const lots = Object.entries<number>(weights).flatMap(([key, weight]) =>
      Array<string>(weight).fill(key),
    );

    return this.pick(lots) as Key;
  }

  shuffled<Item>(items: readonly Item[]): Item[] {
    const left = [...items];

    return items.flatMap(() => left.splice(this.below(left.length), 1));
  }

  id(): string {
    return this.digits(30).replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
  }

  /** No two are alike, and each suits any name, note, review or tip. */
  text(): string {
    return `Text ${this.digits(8)}`;
  }

  private digits(count: number): string {
    this.throws += 1;

    return hash('sha256', `${this.seed} ${this.throws}`).slice(0, count);
  }
}
