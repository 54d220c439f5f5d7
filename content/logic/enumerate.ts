export function orderings<Item>(items: readonly Item[]): Item[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((item, place) =>
    orderings(items.filter((_, other) => other !== place)).map((rest) => [item, ...rest]),
  );
}

/** Every list of `length` items, repeats allowed. */
export function tuples<Item>(items: readonly Item[], length: number): Item[][] {
  if (length === 0) return [[]];
  return tuples(items, length - 1).flatMap((start) => items.map((item) => [...start, item]));
}

export const subsets = <Item>(items: readonly Item[]): Item[][] =>
  items.reduce<Item[][]>((all, item) => [...all, ...all.map((some) => [...some, item])], [[]]);

export const pairsOf = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.flatMap((a, place) => items.slice(place + 1).map((b): [Item, Item] => [a, b]));

export const bothWays = <Item>(items: readonly Item[]): [Item, Item][] =>
  pairsOf(items).flatMap(([a, b]): [Item, Item][] => [
    [a, b],
    [b, a],
  ]);

export const truthTables = (length: number): boolean[][] => tuples([true, false], length);

export const tally = <Item>(items: readonly Item[], test: (item: Item, i: number) => unknown) =>
  items.filter(test).length;

export const digitsOf = (value: number): number[] => [...String(value)].map(Number);
export const areDistinct = (items: readonly unknown[]) => new Set(items).size === items.length;
