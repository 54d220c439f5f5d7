export const SEEN_DAYS = 30;

type Attempts = readonly (readonly number[])[];

const bitOf = (question: number) => 1 << (question & 31);

function recenciesIn(attempts: Attempts): Map<number, number> {
  const recencies = new Map<number, number>();
  attempts.forEach((questions, recency) =>
    questions.forEach((question) => recencies.set(question, recency)),
  );
  return recencies;
}

/** The questions of a pupil's recent attempts. */
export class SeenQuestions {
  /** A bit for each question number, since filling and asking a Map took a tenth of a start. */
  private readonly bits: Uint32Array;
  private recencies?: Map<number, number>;

  /** From each attempt's question numbers, oldest first. */
  constructor(private readonly attempts: Attempts) {
    const highest = attempts.reduce((most, questions) => Math.max(most, ...questions), 0);
    this.bits = new Uint32Array((highest >>> 5) + 1);
    for (const questions of attempts) {
      for (const question of questions) {
        this.bits[question >>> 5] = this.wordOf(question) | bitOf(question);
      }
    }
  }

  has(question: number): boolean {
    return (this.wordOf(question) & bitOf(question)) !== 0;
  }

  /** Higher is more recent, and -1 is unseen. Asked only once the unseen questions run out. */
  recencyOf(question: number): number {
    this.recencies ??= recenciesIn(this.attempts);
    return this.recencies.get(question) ?? -1;
  }

  private wordOf(question: number): number {
    return this.bits[question >>> 5] ?? 0;
  }
}
