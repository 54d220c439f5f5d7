import type { Localized } from '../../../contract/curriculum';
import { sum } from '../../kit';
import { readLine } from '../builders/table';

export interface ChemicalElement {
  symbol: string;
  protons: number;
  /** The rounded relative atomic mass, as school tables give it. */
  mass: number;
  name: Localized;
}

export const ELEMENTS: readonly ChemicalElement[] = `
H 1 1 hidrogen | hydrogen | водород
Li 3 7 litium | lithium | литий
C 6 12 karbon | carbon | углерод
N 7 14 azot | nitrogen | азот
O 8 16 oksigen | oxygen | кислород
F 9 19 flüor | fluorine | фтор
Na 11 23 natrium | sodium | натрий
Mg 12 24 maqnezium | magnesium | магний
Al 13 27 alüminium | aluminium | алюминий
Si 14 28 silisium | silicon | кремний
P 15 31 fosfor | phosphorus | фосфор
S 16 32 kükürd | sulfur | сера
K 19 39 kalium | potassium | калий
Ca 20 40 kalsium | calcium | кальций
Fe 26 56 dəmir | iron | железо
Cu 29 64 mis | copper | медь`
  .trim()
  .split('\n')
  .map((line) => {
    const [symbol = '', protons, mass, ...name] = line.split(' ');
    return { symbol, protons: Number(protons), mass: Number(mass), name: readLine(name.join(' ')) };
  });

const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';

/** H2O as H₂O. */
export const printed = (formula: string): string =>
  formula.replace(/\d/g, (digit) => SUBSCRIPTS.charAt(Number(digit)));

/** The atoms of a formula in which each element is written once, such as Ca(OH)2. */
export function atomsOf(formula: string): (ChemicalElement & { count: number })[] {
  const opened = formula.replace(/\((\w+)\)(\d)/, (_, inside: string, times: string) =>
    inside.replace(
      /([A-Z][a-z]?)(\d*)/g,
      (_atom, symbol: string, count: string) => `${symbol}${Number(count || 1) * Number(times)}`,
    ),
  );
  return [...opened.matchAll(/([A-Z][a-z]?)(\d*)/g)].map(([, symbol, count]) => {
    const element = ELEMENTS.find((known) => known.symbol === symbol);
    if (!element) throw new Error(`${formula} has an element that is not in the table`);
    return { ...element, count: Number(count || 1) };
  });
}

export const massOf = (formula: string): number =>
  sum(atomsOf(formula).map(({ mass, count }) => mass * count));

/** "Ar: H = 1, O = 16", so that no question needs a periodic table. */
export const givenMasses = (formula: string): string =>
  `Ar: ${atomsOf(formula)
    .map(({ symbol, mass }) => `${symbol} = ${mass}`)
    .join(', ')}`;
