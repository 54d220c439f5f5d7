import fc from 'fast-check';

import { emptyDraft, unsentAnswers, withChoice, withSaved } from './draft';

const step = fc.oneof(
  fc.record({ question: fc.constantFrom('a', 'b', 'c'), index: fc.nat(3), now: fc.nat(50) }),
  fc.record({ arrives: fc.nat(), isAcknowledged: fc.boolean() }),
);

test('the last tap wins, whatever the clock does and however saves are repeated or reordered', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
      let draft = emptyDraft('pupil');
      const lastTaps = {};
      const requests = [];
      const server = {};
      const save = (answers) =>
        answers.forEach((answer) => {
          if (answer.seq > (server[answer.questionId]?.seq ?? -1))
            server[answer.questionId] = answer;
        });

      for (const step of steps) {
        if ('question' in step) {
          draft = withChoice(draft, step.question, step.index, step.now);
          lastTaps[step.question] = step.index;
          requests.push(unsentAnswers(draft));
        } else if (requests.length > 0) {
          const request = requests[step.arrives % requests.length];
          save(request);
          if (step.isAcknowledged) draft = withSaved(draft, request);
        }
      }
      save(unsentAnswers(draft));

      const held = Object.values(server).map(({ questionId, chosenIndex }) => [
        questionId,
        chosenIndex,
      ]);
      expect(Object.fromEntries(held)).toEqual(lastTaps);
    }),
    { seed: 1, numRuns: 300 },
  );
});
