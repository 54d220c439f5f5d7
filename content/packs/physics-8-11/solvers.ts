import { span, sum } from '../../kit';
import type { Solver, Solvers } from '../../testing/solver';

/** Runs a model on the question's numbers, and accepts the option within its stepping error. */
const simulated =
  (model: (...numbers: number[]) => number): Solver =>
  ({ numbers }) => {
    const result = model(...numbers);
    return ({ amount }) => Math.abs(amount - result) < result * 0.002;
  };

/** Steps a quantity up from zero until the condition holds. */
function firstWhere(isReached: (value: number) => boolean, step = 1e-4): number {
  let steps = 1;
  while (!isReached(steps * step)) steps += 1;
  return steps * step;
}

type Resistor = readonly [from: number, to: number, ohms: number];

/** Holds node 0 at 1 V and `sink` at 0 V, and relaxes the rest until the currents balance. */
function resistanceOf(network: readonly Resistor[], sink: number): number {
  const volts = new Map([[0, 1]]);
  const linksAt = (node: number) =>
    network
      .filter(([from, to]) => from === node || to === node)
      .map(([from, to, ohms]) => ({ far: volts.get(from + to - node) ?? 0, ohms }));
  const inner = [...new Set(network.flatMap(([from, to]) => [from, to]))].filter(
    (node) => node !== 0 && node !== sink,
  );
  for (let round = 0; round < 300; round += 1) {
    for (const node of inner) {
      const links = linksAt(node);
      volts.set(
        node,
        sum(links.map(({ far, ohms }) => far / ohms)) / sum(links.map(({ ohms }) => 1 / ohms)),
      );
    }
  }
  return 1 / sum(linksAt(0).map(({ far, ohms }) => (1 - far) / ohms));
}

const pairsBelow = (count: number) =>
  span(0, count - 1).flatMap((from) => span(from + 1, count - 1).map((to) => [from, to] as const));

export const PACK_SOLVERS: Solvers = {
  'half-the-way': simulated(
    (out, back) =>
      200 /
      (firstWhere((hours) => out * hours >= 100) + firstWhere((hours) => back * hours >= 100)),
  ),
  'shuttling-bird': simulated((gap, first, second, bird) => {
    let [left, flown] = [gap, 0];
    for (let trip = 0; left > 1e-9; trip += 1) {
      const hours = left / (bird + (trip % 2 ? first : second));
      flown += bird * hours;
      left -= (first + second) * hours;
    }
    return flown;
  }),
  'lost-float': simulated((minutes, drift) => {
    const boat = 12; // Any speed gives the same answer.
    return firstWhere((flow) => {
      const turnsAt = ((flow - boat) * minutes) / 60;
      const boatArrives = minutes / 60 + (drift - turnsAt) / (boat + flow);
      return drift / flow <= boatArrives;
    });
  }),
  escalator: simulated((standing, walking) =>
    firstWhere((time) => time / standing + time / walking >= 1),
  ),
  'bouncing-ball': simulated(
    (height, share) =>
      height + sum(span(1, 200).map((bounce) => 2 * height * (share / 100) ** bounce)),
  ),
  'closest-approach': simulated((gap, east, north) =>
    Math.min(
      ...span(0, 5000).map((step) => Math.hypot(gap - (east * step) / 1000, (north * step) / 1000)),
    ),
  ),
  'unequal-arms': simulated(
    (first, second) => first * firstWhere((arms) => first * arms >= second / arms),
  ),
  'walk-in-boat': simulated((person, length, boat) =>
    firstWhere((shift) => person * (length - shift) - boat * shift <= 0),
  ),
  'overhanging-books': simulated((length, count) => {
    // Centres are measured back from the top board's tip; each edge goes under the stack's centre.
    const centres: number[] = [];
    let edge = 0;
    while (centres.length < count) {
      centres.push(edge + length / 2);
      edge = sum(centres) / centres.length;
    }
    return edge;
  }),
  'hanging-chain': simulated((length, mass, hanging, gravity) => {
    const links = hanging * 1000;
    return sum(span(1, links).map((link) => (mass / length / 1000) * gravity * (link / 1000)));
  }),
  'weight-overboard': simulated((area, mass, times, water) => {
    const level = (displaced: number) =>
      firstWhere((height) => height * area >= 0.05 + displaced, 1e-6);
    return 1000 * (level(mass / water) - level(mass / (times * water)));
  }),
  'ice-left-over': simulated((ice, water, warmth, capacity, fusion) => {
    let [left, liquid, temperature] = [ice, water, warmth];
    for (const crumb = 0.01; temperature > 0; left -= crumb, liquid += crumb) {
      temperature =
        (liquid * capacity * temperature - crumb * fusion) / ((liquid + crumb) * capacity);
    }
    return left;
  }),
  'shortest-mirror': simulated((height, distance) => {
    const eye = height - 10;
    const spotFor = (point: number) =>
      firstWhere(
        (spot) => Math.atan2(spot - point, distance) >= Math.atan2(eye - spot, distance),
        0.01,
      );
    return spotFor(height) - spotFor(0);
  }),
  'angled-mirrors': simulated((angle) => {
    const bearings = new Set([angle / 2]);
    for (const bearing of bearings) {
      bearings.add((360 - bearing) % 360).add((360 + 2 * angle - bearing) % 360);
    }
    return bearings.size - 1;
  }),
  'balanced-bridge': simulated((ac, cb, ad, db, cd) =>
    resistanceOf(
      [
        [0, 2, ac],
        [2, 1, cb],
        [0, 3, ad],
        [3, 1, db],
        [2, 3, cd],
      ],
      1,
    ),
  ),
  'every-pair-joined': simulated((points, ohms) =>
    resistanceOf(
      pairsBelow(points).map(([from, to]) => [from, to, ohms]),
      1,
    ),
  ),
  'wire-cube': simulated((ohms) => {
    const edges = pairsBelow(8).filter(([from, to]) => [1, 2, 4].includes(from ^ to));
    return resistanceOf(
      edges.map(([from, to]) => [from, to, ohms]),
      7,
    );
  }),
  'endless-ladder': simulated((series, shunt) =>
    span(1, 200).reduce((rest) => series + 1 / (1 / shunt + 1 / rest), Infinity),
  ),
};
