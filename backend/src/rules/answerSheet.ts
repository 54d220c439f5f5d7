/** Stands for no choice, and for no sequence number. */
export const BLANK = -1;

/** By place in the attempt. Choices count in the order shown. */
export interface AnswerSheet {
  chosen: number[];
  seqs: number[];
}

export interface PlacedAnswer {
  place: number;
  chosen: number;
  seq: number;
}

/** The highest sequence number wins, unless first answers are final, as in practice. */
export function withAnswers(
  sheet: AnswerSheet,
  answers: readonly PlacedAnswer[],
  firstIsFinal: boolean,
): AnswerSheet {
  const [chosen, seqs] = [[...sheet.chosen], [...sheet.seqs]];
  for (const answer of [...answers].sort((a, b) => a.seq - b.seq)) {
    const counts = firstIsFinal
      ? chosen[answer.place] === BLANK && answer.chosen !== BLANK
      : answer.seq > (seqs[answer.place] ?? BLANK);
    if (!counts) continue;
    chosen[answer.place] = answer.chosen;
    seqs[answer.place] = answer.seq;
  }
  return { chosen, seqs };
}

export const changedPlaces = (before: AnswerSheet, after: AnswerSheet): number[] =>
  after.chosen.flatMap((choice, place) => (choice === before.chosen[place] ? [] : place));

/** How many places teach us about the pupil: running out of time says nothing about the rest. */
export function reachedPlaces({ chosen }: AnswerSheet, ranOutOfTime: boolean): number {
  return ranOutOfTime ? chosen.findLastIndex((choice) => choice !== BLANK) + 1 : chosen.length;
}
