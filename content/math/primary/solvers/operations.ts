import { evaluate, holds, type Solvers } from '../../../testing/solver';
import {
  byPhrase,
  computed,
  computedOrSubstituted,
  fits,
  optionEqualsNumber,
  range,
  shapesOn,
  substituted,
} from './reading';

export const OPERATION_SOLVERS: Solvers = {
  'p-add': computed,
  'p-subtract': computed,
  'p-picture-sum': (question) => shapesOn(question).length,
  'p-picture-difference': (question) => shapesOn(question).slice(question.number(0)).length,
  'p-missing-addend': substituted,
  'p-missing-in-difference': substituted,
  'p-three-terms': computedOrSubstituted,
  'p-which-sum': optionEqualsNumber,
  'p-which-difference': optionEqualsNumber,
  'p-balance-sums': substituted,
  'p-missing-signs':
    ({ formula }) =>
    ({ text }) =>
      holds(text.split(' and ').reduce((source, sign) => source.replace('□', sign), formula(0))),
  'p-hidden-digit':
    ({ formula }) =>
    ({ text }) =>
      holds(formula(0).replace('□', text)),
  'p-changed-difference': ({ text, number }) => {
    const second = 1000;
    return (
      second + number(0) + number(1) - (second + (text.includes('goes down') ? -1 : 1) * number(2))
    );
  },

  'p-repeated-sum': computed,
  'p-multiply': computed,
  'p-divide': computed,
  'p-missing-factor': substituted,
  'p-missing-in-quotient': substituted,
  'p-split-product': substituted,
  'p-equal-products': substituted,
  'p-divisible-by': fits((x, divisor) => Number.isInteger(x / divisor)),
  'p-round-factors': computed,
  'p-remainder': ({ number }) => number(0) % number(1),
  'p-dividend-from-remainder': byPhrase(
    {
      largest: fits(
        (x, divisor, quotient) => Math.floor(x / divisor) === quotient && (x + 1) % divisor === 0,
      ),
    },
    fits(
      (x, divisor, quotient, left) => Math.floor(x / divisor) === quotient && x % divisor === left,
    ),
  ),

  'p-brackets': computed,
  'p-operation-order': computed,
  'p-place-brackets': optionEqualsNumber,
  'p-sum-equation': substituted,
  'p-product-equation': substituted,
  'p-letter-value': ({ formula, number }) => evaluate(formula(1), { a: number(0) }),
  'p-words-to-value': byPhrase(
    { 'sum of': fits((x, a, b, factor) => x / factor - b === a) },
    fits((x, a, b, factor) => x / factor + b === a),
  ),
  'p-thought-number': byPhrase(
    { added: fits((x, added, divisor, taken, result) => (x + added) / divisor - taken === result) },
    fits((x, factor, taken, result) => x * factor - taken === result),
  ),
};

const isSum = fits((x, a, b) => x - b === a);
const isDifference = fits((x, a, b) => x + b === a);
const isProduct = fits((x, a, b) => x / b === a);
const isQuotient = fits((x, a, b) => x * b === a);

export const STORY_SOLVERS: Solvers = {
  'p-got-more': isSum,
  'p-gave-away': isDifference,
  'p-girls-and-boys': isSum,
  'p-missing-part': isDifference,
  'p-how-many-more': isDifference,
  'p-more-than': byPhrase(
    { 'more than': isDifference, 'fewer than': isSum, ' more.': isSum },
    isDifference,
  ),
  'p-both-together': byPhrase(
    { ' more.': fits((x, first, gap) => x - first - first === gap) },
    fits((x, first, gap) => first - (x - first) === gap),
  ),
  'p-start-unknown': fits((x, given, left) => x - given === left),
  'p-bus-stop': byPhrase(
    { before: fits((x, off, on, now) => x - off + on === now) },
    fits((x, start, off, on) => x - on + off === start),
  ),
  'p-even-out': fits((x, giver, taker) => giver - x === taker + x),
  'p-ages': byPhrase({ ago: fits((x, ago, then, ahead) => x - ahead - ago === then) }, isSum),
  'p-three-days': byPhrase(
    { 'last two': fits((x, all, firstTwo, lastTwo) => firstTwo - x + x + (lastTwo - x) === all) },
    fits((x, all, first, second) => first + second + x === all),
  ),

  'p-equal-groups': isProduct,
  'p-share-equally': isQuotient,
  'p-pack-into': isQuotient,
  'p-times-as-many': byPhrase(
    { 'That is': isQuotient, together: fits((x, first, ratio) => (x - first) / first === ratio) },
    isProduct,
  ),
  'p-how-many-times': isQuotient,
  'p-farm-legs': byPhrase(
    { 'some sheep': fits((x, hens, legs) => 2 * hens + 4 * x === legs) },
    fits((x, hens, sheep) => (x - 4 * sheep) / 2 === hens),
  ),
  'p-free-seats': fits((x, rows, each, taken) => (x + taken) / rows === each),
  'p-boats-needed': byPhrase(
    { fewest: fits((x, tourists, seats) => x * seats >= tourists && (x - 1) * seats < tourists) },
    fits((x, tourists, seats) => x < seats && (tourists + x) % seats === 0),
  ),
  'p-unit-rate': byPhrase(
    { needed: fits((x, crates, mass, wanted) => x * mass === wanted * crates) },
    fits((x, crates, mass, others) => x * crates === mass * others),
  ),
  'p-sum-and-ratio': fits((x, length, ratio) => x + ratio * x === length),
  'p-tree-gaps': ({ number }) => range(2, number(0)).reduce((distance) => distance + number(1), 0),

  'p-ruler-reading': fits((x, start, end) => start + x === end),
  'p-fill-barrel': isDifference,
  'p-balance-scales': byPhrase(
    { equal: fits((x, count, weight, all) => count * x + weight === all) },
    fits((x, weight, all) => x + weight === all),
  ),
  'p-half-full-jar': fits((x, full, half) => full - x === 2 * (half - x)),
  'p-steady-journey': byPhrase(
    { 'How far': isProduct, 'its speed': isQuotient },
    fits((x, speed, distance) => speed * x === distance),
  ),
  'p-two-leg-journey': fits(
    (x, busHours, bus, walkHours, walk) => (x - walkHours * walk) / busHours === bus,
  ),
  'p-two-riders': byPhrase(
    { towards: fits((x, gap, fast, slow) => fast * x === gap - slow * x) },
    fits((x, gap, fast, slow) => fast * x === gap + slow * x),
  ),
  'p-return-trip': fits((x, there, speed, back) => x * back === speed * there),
  'p-short-of-money': fits((x, price, short) => (x + short) / price === 2),
  'p-ticket-cost': byPhrase(
    {
      'one ticket': fits((x, all, count, taxi) => x * count + taxi === all),
      taxi: fits((x, price, count, taxi) => (x - taxi) / count === price),
    },
    isProduct,
  ),
};
