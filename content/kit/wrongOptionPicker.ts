import { LANGUAGES, type Localized } from '../../contract/curriculum';
import { blindChances, viewBlindly } from './blindStrategies';
import { areEqualInValue, readOptionValue, type OptionValue } from './optionValue';

interface Candidate {
  wording: Localized;
  value: OptionValue;
}

const MOST_CANDIDATES = 7;
const FAIR_CHANCE = 0.25;
/** Small enough that a likelier misconception only wins among equally fair choices. */
const COST_OF_UNLIKELY = 0.02;

function* triples<Item>(items: readonly Item[]): Generator<[Item[], number]> {
  for (const [i, first] of items.entries()) {
    for (const [j, second] of items.entries()) {
      for (const [k, third] of items.entries()) {
        if (i < j && j < k) yield [[first, second, third], i + j + k];
      }
    }
  }
}

const candidateOf = (wording: Localized): Candidate => ({
  wording,
  value: readOptionValue(wording.en),
});

const areAlike = (a: Candidate, b: Candidate) =>
  areEqualInValue(a.value, b.value) ||
  LANGUAGES.some((language) => a.wording[language] === b.wording[language]);

/**
 * Chooses three of a draft's wrong options so that, over one kind's questions, the right answer
 * gives itself away neither by its size nor by its length.
 */
export class WrongOptionPicker {
  /** How far each blind strategy is ahead of guessing so far. */
  private leads: number[] = [];

  pick(rightWording: Localized, wrong: readonly Localized[]): Localized[] | null {
    const right = candidateOf(rightWording);
    const candidates: Candidate[] = [];
    for (const wording of wrong) {
      if (candidates.length === MOST_CANDIDATES) break;
      const candidate = candidateOf(wording);
      if (![right, ...candidates].some((known) => areAlike(known, candidate))) {
        candidates.push(candidate);
      }
    }

    let best: { triple: Candidate[]; leads: number[]; cost: number } | undefined;
    for (const [triple, unlikeliness] of triples(candidates)) {
      const leads = this.leadsAfter([right, ...triple]);
      const cost = leads.reduce(
        (total, lead) => total + lead ** 2,
        unlikeliness * COST_OF_UNLIKELY,
      );
      if (!best || cost < best.cost) best = { triple, leads, cost };
    }
    if (!best) return null;
    this.leads = best.leads;
    return best.triple.map(({ wording }) => wording);
  }

  private leadsAfter(options: Candidate[]): number[] {
    const values = options.map(({ value }) => value);
    const isNumeric = values.every(({ amount }) => amount !== undefined);
    const [en = [], az = en, ru = en] = (
      isNumeric ? (['en'] as const) : (['en', 'az', 'ru'] as const)
    ).map((language) => {
      const texts = options.map(({ wording }) => wording[language]);
      return blindChances(viewBlindly(values, texts), 0);
    });
    return [...en, ...az, ...ru].map(
      (chance, strategy) => (this.leads[strategy] ?? 0) + chance - FAIR_CHANCE,
    );
  }
}
