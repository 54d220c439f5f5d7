import type { Term } from '../../../contract/curriculum';
import { say, type ListedKind, type TopicPlan } from '../../kit';

export interface WrittenTopic extends Omit<TopicPlan, 'grade'> {
  kinds: readonly ListedKind[];
}

export const topic = (
  term: Term,
  key: string,
  name: readonly [az: string, en: string, ru: string],
  ...kinds: ListedKind[]
): WrittenTopic => ({ term, key, name: say(...name), kinds });
