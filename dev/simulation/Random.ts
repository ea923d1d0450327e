import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';

/** Every choice of a schedule comes from its seed. */
export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first values of neighbouring seeds are correlated.
    this.generator.jump();
  }

  getFraction = (): number => uniformFloat64(this.generator);

  getInteger(count: number): number {
    return Math.floor(this.getFraction() * count);
  }

  isChosen(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }

  pickWeighted<Item>(choices: readonly [weight: number, item: Item][]): Item | undefined {
    let remainder = this.getFraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (remainder -= weight) < 0)?.[1];
  }
}
