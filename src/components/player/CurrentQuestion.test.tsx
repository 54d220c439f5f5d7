import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { chooseAnswer, draftOf, moveTo } from '@/hooks/attempt/useDraft';
import { emptyDraft } from '@/services/attempts/draft';
import { device } from '@/store/deviceStore';

import { CurrentQuestion } from './CurrentQuestion';

const questions = ['First', 'Second', 'Third', 'Fourth'].map((text) => ({
  id: text,
  text,
  options: ['a', 'b', 'c', 'd'].map((letter) => `${text} ${letter}`),
}));

function play(kind) {
  const attempt = { id: kind, kind, questions, answers: [], feedback: [] };
  device().addDraft(kind, emptyDraft('pupil'));
  render(<CurrentQuestion attempt={attempt} onChoose={(index) => chooseAnswer(attempt, index)} />);
  return attempt;
}

/** Queries also find what React has hidden, and the JSON tree does not. */
const shown = (node = screen.toJSON()) =>
  [node].flat().flatMap((each) => (each?.type ? [each, ...shown(each.children)] : (each ?? [])));

test('only the current question is offered, and each keeps its own answer', () => {
  const { id } = play('daily');
  fireEvent.press(screen.getByLabelText('First b'));

  for (const position of [1, 3, 2, 0]) {
    act(() => moveTo(id, position));
    const { text, options } = questions[position];
    const checked = shown().filter(({ props }) => props?.accessibilityState?.checked);
    expect(shown().filter((each) => typeof each === 'string')).toEqual([text, ...options]);
    expect(checked.map(({ props }) => props.accessibilityLabel)).toEqual(
      position === 0 ? ['First b'] : [],
    );
  }
});

test.each([
  ['daily', 2],
  ['practice', 0],
])('a second answer in a %s attempt leaves option %i', (kind, kept) => {
  const attempt = play(kind);
  act(() => [0, 2].forEach((index) => chooseAnswer(attempt, index)));
  expect(draftOf(attempt.id).answers.First.chosenIndex).toBe(kept);
});
