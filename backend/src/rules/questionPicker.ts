import { findFromRandom, shuffled, type Random } from './chance';
import type { SeenQuestions } from './seenQuestions';
import type { Selectable, Shelf } from './shelves';

/** A topic, and the difficulty that its questions should have. */
export interface Aim<Question extends Selectable> {
  shelf: Shelf<Question>;
  target: number;
}

const FARTHEST = 4;

/** Fills one attempt, place by place, never with the same question twice. */
export class QuestionPicker<Question extends Selectable> {
  readonly picked: Question[] = [];
  private readonly taken: Set<number>;
  private readonly kindUses = new Map<string, number>();
  private readonly topicUses = new Map<number, number>();

  constructor(
    private readonly aims: readonly Aim<Question>[],
    private readonly seen: SeenQuestions,
    private readonly random: Random,
    private readonly limits: { perTopic: number; barred?: Iterable<number> },
  ) {
    this.taken = new Set(limits.barred);
  }

  /** Adds the best question for a place in this topic, unless none is left anywhere. */
  fill(aim: Aim<Question>): void {
    const own = this.hasRoom(aim) ? [aim] : [];
    const question =
      this.unseenWithin(own, 1) ??
      this.unseenElsewhere(aim) ??
      this.leastRecent(own, 1) ??
      this.leastRecent(this.aims.filter(this.hasRoom), 1) ??
      this.leastRecent(this.aims.filter(this.hasRoom), FARTHEST) ??
      this.leastRecent(this.aims, FARTHEST);
    if (!question) return;

    this.picked.push(question);
    this.taken.add(question.question);
    this.topicUses.set(question.topic, (this.topicUses.get(question.topic) ?? 0) + 1);
    if (question.kind) this.kindUses.set(question.kind, this.usesOf(question) + 1);
  }

  private readonly hasRoom = ({ shelf }: Aim<Question>) =>
    (this.topicUses.get(shelf.topic) ?? 0) < this.limits.perTopic;

  private readonly isFresh = ({ question }: Question) =>
    !this.seen.has(question) && !this.taken.has(question);

  private usesOf(question: Question | undefined): number {
    return this.kindUses.get(question?.kind ?? '') ?? 0;
  }

  /** A crowded topic is a lesser fault than a repeat, so it is tried before anything seen. */
  private unseenElsewhere(aim: Aim<Question>): Question | undefined {
    const others = shuffled(
      this.aims.filter((other) => other !== aim),
      this.random,
    );
    const all = [aim, ...others];
    return (
      this.unseenWithin(all.filter(this.hasRoom), FARTHEST) ?? this.unseenWithin(all, FARTHEST)
    );
  }

  private unseenWithin(aims: readonly Aim<Question>[], reach: number): Question | undefined {
    for (let distance = 0; distance <= reach; distance += 1) {
      for (const aim of aims) {
        const question = this.ofRarestKind(kindsAt(aim, distance));
        if (question) return question;
      }
    }
    return undefined;
  }

  private ofRarestKind(kinds: readonly Question[][]): Question | undefined {
    let best: Question | undefined;
    findFromRandom(kinds, this.random, (questions) => {
      if (best && this.usesOf(questions[0]) >= this.usesOf(best)) return false;
      best = findFromRandom(questions, this.random, this.isFresh) ?? best;
      return best !== undefined && this.usesOf(best) === 0;
    });
    return best;
  }

  private leastRecent(aims: readonly Aim<Question>[], reach: number): Question | undefined {
    let best: Question | undefined;
    let bestRecency = Infinity;
    for (let distance = 0; distance <= reach; distance += 1) {
      for (const question of aims.flatMap((aim) => kindsAt(aim, distance)).flat()) {
        const recency = this.seen.recencyOf(question.question);
        if (recency < bestRecency && !this.taken.has(question.question)) {
          [best, bestRecency] = [question, recency];
        }
      }
    }
    return best;
  }
}

function kindsAt<Question extends Selectable>({ shelf, target }: Aim<Question>, distance: number) {
  const easier = shelf.levels[target - 1 - distance] ?? [];
  return distance === 0 ? easier : [...easier, ...(shelf.levels[target - 1 + distance] ?? [])];
}
