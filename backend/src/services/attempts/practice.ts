import type { Subject } from '../../../../contract/curriculum';
import { isSubjectLocked } from '../../rules/access';
import { selectPractice } from '../../rules/selection';
import type { Context } from '../context';
import { signedInChild } from '../progress/signedInChild';
import { orRefuse, Refusal } from '../refusal';
import { startAttempt, type Pupil } from './starting';

export async function listTopics(context: Context, { childId, language }: Pupil, subject: Subject) {
  const { grade } = await signedInChild(context, childId);
  const catalog = await context.bank.freshCatalog();
  return catalog
    .shelves(subject, grade)
    .map(({ topic }) => catalog.topic(topic))
    .sort((a, b) => a.term - b.term || a.number - b.number)
    .map(({ id, name, term }) => ({ id, name: name[language], term }));
}

export async function startPractice(
  context: Context,
  pupil: Pupil,
  { topicId, length }: { topicId: string; length: number },
) {
  const { number, subject, grade } = orRefuse(
    (await context.bank.freshCatalog()).topicById(topicId),
    'not_found',
  );
  return startAttempt(context, pupil, {
    kind: 'practice',
    subject,
    from: `${number} ${length}`,
    plan(starting) {
      if (grade !== starting.grade) throw new Refusal('not_found');
      if (isSubjectLocked(subject, starting, starting.now)) throw new Refusal('access_required');
      const shelves = context.bank.catalog.shelves(subject, grade);
      const shelf = orRefuse(
        shelves.find(({ topic }) => topic === number),
        'no_questions',
      );
      const wanted = { length, barred: starting.inOpenRounds };
      const questions = selectPractice(shelf, starting.history, wanted, context.random);
      if (questions.length === 0) throw new Refusal('round_open');
      return { questions };
    },
  });
}
