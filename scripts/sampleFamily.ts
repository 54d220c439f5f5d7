import { DAY_MS } from '../backend/src/rules/calendar';
import type { Bank } from '../backend/src/services/bank/bank';
import { chanceOfRight } from '../bench/selection/simulatedPupil';
import { Dice } from '../content/kit/dice';
import type { OpenAttempt } from '../contract/api/attempts';
import { SUBJECTS, type Language } from '../contract/curriculum';
import { HISTORY_DAYS } from '../contract/limits';
import type { HttpApi, SignedIn } from './httpApi';

export const SAMPLE_PARENT = { email: 'family@example.com', password: 'sample-parent' };
export const SAMPLE_CHILD_PASSWORD = 'sample';

const CHILDREN = [
  { firstName: 'Aysel', grade: 5, language: 'az', ability: 3.4, hasAccess: true, diligence: 1 },
  { firstName: 'Murad', grade: 9, language: 'ru', ability: 2.7, hasAccess: true, diligence: 0.75 },
  { firstName: 'Zəhra', grade: 1, language: 'en', ability: 2.4, hasAccess: false, diligence: 0.85 },
] as const;

/** The API hides the keys, so a sample child looks them up in the server's bank. */
function answersTo(
  round: OpenAttempt,
  bank: Bank,
  child: { firstName: string; language: Language; ability: number },
) {
  return round.questions.map(({ id, text, options }, seq) => {
    const question = bank.latest(bank.numberOf(id) ?? 0);
    if (!question) throw new Error(`The bank has no question ${id}`);
    const right = options.indexOf(
      question.wording(child.language).options[question.correctIndex] ?? '',
    );
    const knack = 3 * (new Dice(`${child.firstName} ${question.topic}`).fraction() - 0.5);
    const dice = new Dice(`${round.date} ${text}`);
    const isRight = dice.chance(chanceOfRight(child.ability + knack, question.difficulty));
    return {
      questionId: id,
      chosenIndex: (right + (isRight ? 0 : dice.int(1, 3))) % options.length,
      seq,
    };
  });
}

async function addChild(api: HttpApi, parent: SignedIn, child: (typeof CHILDREN)[number]) {
  const baku = (await api.call(null, 'GET /regions')).find(({ districts }) => districts.length > 0);
  const place = {
    cityId: baku?.id ?? '',
    districtId: baku?.districts[0]?.id,
    school: '151',
    classLetter: 'A',
  };
  const password = SAMPLE_CHILD_PASSWORD;
  const { id, loginId = '' } = await api.call(parent, 'POST /children', {
    body: { ...child, ...place, password },
  });
  if (child.hasAccess)
    await api.call(parent, 'POST /access/verify', {
      body: { childId: id, transactionId: `local-${id}` },
    });
  return {
    ...child,
    loginId,
    session: await api.call(null, 'POST /auth/child/login', { body: { loginId, password } }),
  };
}

/** Plays two weeks on a stand-in, and leaves today's mathematics for whoever tries the app. */
export async function playSampleFamily(api: HttpApi, bank: Bank) {
  await api.setClock(Date.now() - HISTORY_DAYS * DAY_MS);
  const details = {
    ...SAMPLE_PARENT,
    name: 'Leyla',
    phone: '+994502234567',
    language: 'en' as const,
  };
  const parent = { session: await api.call(null, 'POST /auth/parent/register', { body: details }) };
  const children = [];
  for (const child of CHILDREN) children.push(await addChild(api, parent, child));

  const dice = new Dice('sample family');
  for (let daysAgo = HISTORY_DAYS - 1; daysAgo >= 0; daysAgo -= 1) {
    await api.setClock(Date.now() - daysAgo * DAY_MS);
    for (const child of children.filter(({ diligence }) => dice.chance(diligence))) {
      const paid = child.hasAccess ? dice.sample(SUBJECTS.slice(1), 2) : [];
      for (const subject of daysAgo > 0 ? [SUBJECTS[0], ...paid] : paid) {
        const round = await api.call(child, 'POST /rounds/daily', { body: { subject } });
        const body = { answers: answersTo(round, bank, child) };
        await api.call(child, 'POST /attempts/:id/submit', { params: { id: round.id }, body });
      }
    }
  }
  return children;
}
