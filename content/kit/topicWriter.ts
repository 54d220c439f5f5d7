import {
  DIFFICULTIES,
  inEachLanguage,
  type Difficulty,
  type Grade,
  type Localized,
} from '../../contract/curriculum';
import { Dice } from './dice';
import { distinctnessKey } from './distinctness';
import { inLocalNotation } from './notation';
import type { Draft, DrawnKind, ListedKind, QuestionKind, Wording } from './types';
import { localize } from './wording';
import { WrongOptionPicker } from './wrongOptionPicker';

export interface WrittenQuestion {
  id: string;
  kind: string;
  difficulty: Difficulty;
  question: Localized;
  options: Localized[];
  rightPlace: number;
  explanation: Localized;
}

/** After this many draws with nothing new, a kind has given all it has. */
const FRUITLESS_DRAWS = 80;

/** Writes one topic's questions. `taken` holds the grade's questions so far, and grows. */
export class TopicWriter {
  private readonly pickers = new Map<QuestionKind, WrongOptionPicker>();
  private placesLeft: number[] = [];

  constructor(
    private readonly idPrefix: string,
    private readonly grade: Grade,
    private readonly taken: Set<string>,
  ) {}

  write(kinds: readonly QuestionKind[], perDifficulty: number): WrittenQuestion[] {
    const drawn = kinds.filter((kind) => 'draw' in kind);
    return [
      ...kinds.filter((kind) => 'list' in kind).flatMap((kind) => this.writeList(kind)),
      ...DIFFICULTIES.flatMap((difficulty) => this.drawInTurn(drawn, difficulty, perDifficulty)),
    ];
  }

  private writeList(kind: ListedKind): WrittenQuestion[] {
    const stem = `${this.idPrefix}.${kind.id}`;
    return kind.list(new Dice(stem), this.grade).map((draft, place) => {
      const id = `${stem}.${place + 1}`;
      const written = this.finish(id, kind, draft.difficulty, draft);
      if (written) return written;
      throw new Error(`${id} repeats a question or lacks three different wrong options`);
    });
  }

  /** The kinds take turns, so that one with many questions does not crowd out the others. */
  private drawInTurn(kinds: DrawnKind[], difficulty: Difficulty, wanted: number) {
    const turns = kinds
      .filter((kind) => kind.difficulties.includes(difficulty))
      .map((kind) => this.drawAll(kind, difficulty));
    const written: WrittenQuestion[] = [];
    for (let turn = turns.shift(); turn && written.length < wanted; turn = turns.shift()) {
      const { value } = turn.next();
      if (!value) continue;
      written.push(value);
      turns.push(turn);
    }
    return written;
  }

  private *drawAll(kind: DrawnKind, difficulty: Difficulty): Generator<WrittenQuestion, void> {
    const stem = `${this.idPrefix}.${kind.id}.${difficulty}`;
    const dice = new Dice(stem);
    for (let made = 0, fruitless = 0; fruitless < FRUITLESS_DRAWS; fruitless += 1) {
      const draft = kind.draw(dice, difficulty, this.grade);
      const written = draft && this.finish(`${stem}.${made + 1}`, kind, difficulty, draft);
      if (!written) continue;
      made += 1;
      fruitless = -1;
      yield written;
    }
  }

  /** Dealt like cards, so that even a small pack has its right answers evenly in all four places. */
  private dealPlace(dice: Dice): number {
    if (this.placesLeft.length === 0) this.placesLeft = dice.shuffle([0, 1, 2, 3]);
    return this.placesLeft.pop() ?? 0;
  }

  private finish(id: string, kind: QuestionKind, difficulty: Difficulty, draft: Draft) {
    const render = (wording: Wording): Localized => {
      const text = localize(wording);
      return kind.verbatim
        ? text
        : inEachLanguage((language) => inLocalNotation(text[language], language));
    };
    try {
      const [question, right] = [render(draft.question), render(draft.right)];
      const key = distinctnessKey(question.en, right.en);
      if (this.taken.has(key)) return null;

      const picker = this.pickers.get(kind) ?? new WrongOptionPicker();
      this.pickers.set(kind, picker);
      const wrong = picker.pick(right, draft.wrong.map(render));
      if (!wrong) return null;

      this.taken.add(key);
      const dice = new Dice(id);
      const rightPlace = this.dealPlace(dice);
      const options = dice.shuffle(wrong).toSpliced(rightPlace, 0, right);
      const explanation = render(draft.explanation);
      return { id, kind: kind.id, difficulty, question, options, rightPlace, explanation };
    } catch (cause) {
      throw new Error(`${id} cannot be written: ${JSON.stringify(draft)}`, { cause });
    }
  }
}
