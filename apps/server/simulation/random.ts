import { createHash } from "node:crypto";
import { v4 } from "uuid";

/** A stream of choices that depends on its seed alone. */
export class Random {
  private drawn = 0;

  constructor(private readonly seed: string | number) {}

  below(limit: number): number {
    return this.bytes().readUInt32BE() % limit;
  }

  chance(percent: number): boolean {
    return this.below(100) < percent;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.below(choices.length || 1)] as T;
  }

  weighted<T>(choices: readonly [weight: number, choice: T][]): T {
    return this.pick(choices.flatMap(([weight, choice]) => Array<T>(weight).fill(choice)));
  }

  id(): string {
    return v4({ random: this.bytes().subarray(0, 16) });
  }

  private bytes(): Buffer {
    return createHash("md5")
      .update(`${this.seed}/${this.drawn++}`)
      .digest();
  }
}
