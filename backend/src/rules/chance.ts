/** A source of fractions from 0 up to 1. */
export type Random = () => number;

export const below = (count: number, random: Random): number => Math.floor(random() * count);

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last -= 1) {
    const other = below(last + 1, random);
    [result[last], result[other]] = [result[other] as Item, result[last] as Item];
  }
  return result;
}

/** The first item that passes, looking from a random place round the whole list. */
export function findFromRandom<Item>(
  items: readonly Item[],
  random: Random,
  passes: (item: Item) => boolean,
): Item | undefined {
  const start = below(items.length, random);
  for (let step = 0; step < items.length; step += 1) {
    const item = items[(start + step) % items.length] as Item;
    if (passes(item)) return item;
  }
  return undefined;
}
