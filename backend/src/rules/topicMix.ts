import { ROUND_LENGTH } from '../../../contract/limits';
import type { Random } from './chance';

const MOST_TOPICS_IN_ROUND = 20;
/** How hard the spare places lean: a topic one level weaker is e^LEAN times as likely. */
const LEAN = 2.2;

/** No topic takes over a round: 6 places with 8 topics or more, else about half above its share. */
export const mostPlacesPerTopic = (topicCount: number): number =>
  Math.max(6, Math.ceil((1.5 * ROUND_LENGTH) / topicCount));

/**
 * The topic of each place in a round, as an index into `strengths`. Every topic gets one place, in
 * daily rotation where there are too many, and the rest lean to the weaker topics.
 */
export function mixTopics(
  strengths: readonly number[],
  dayNumber: number,
  random: Random,
): number[] {
  const count = strengths.length;
  const guaranteed = Math.min(count, MOST_TOPICS_IN_ROUND);
  const places = Array.from(
    { length: guaranteed },
    (_, step) => (dayNumber * guaranteed + step) % count,
  );

  const most = mostPlacesPerTopic(count);
  const weights = strengths.map((strength) => Math.exp(-LEAN * strength));
  while (places.length < ROUND_LENGTH) {
    let ticket = random() * weights.reduce((total, weight) => total + weight, 0);
    const drawn = weights.findIndex((weight) => weight > 0 && (ticket -= weight) <= 0);
    if (drawn < 0) continue;
    places.push(drawn);
    if (places.filter((topic) => topic === drawn).length === most) weights[drawn] = 0;
  }
  return places;
}
