import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { z } from 'zod/mini';
import type { ChildDetails, newChild } from '../../../../contract/api/children';
import { LOGIN_ID_LENGTH, MOST_CHILDREN } from '../../../../contract/limits';
import { theRow, type Orm } from '../../db/database';
import { children, parentLinks, parents, standings, type ChildRow } from '../../db/schema';
import { bakuDay, termOn } from '../../rules/calendar';
import { NO_STREAK } from '../../rules/streak';
import { confirmPassword } from '../accounts/parentAccount';
import { hashPassword } from '../accounts/passwords';
import { closeSessionsOf } from '../accounts/sessions';
import { liftThrottle } from '../accounts/throttles';
import type { Context } from '../context';
import { boardsOf } from '../progress/leaderboard';
import { orRefuse, Refusal } from '../refusal';
import { isGradeInDoubt, readCard } from './cards';
import { resolvePlace } from './schools';
import { ownChild, type ChildCall } from './visibility';

const schoolYearNow = (context: Context) =>
  termOn(bakuDay(context.now()), context.termStarts).schoolYear;

/** Never starts with a zero, which a spreadsheet or a child would drop. */
const drawLoginId = () => String(randomInt(10 ** (LOGIN_ID_LENGTH - 1), 10 ** LOGIN_ID_LENGTH));

/** A child who changes school or class takes their score to the new boards. */
async function updateChild(orm: Orm, childId: string, change: Partial<ChildRow>) {
  const child = theRow(
    await orm.update(children).set(change).where(eq(children.id, childId)).returning(),
  );
  await orm.update(standings).set(boardsOf(child)).where(eq(standings.childId, childId));
}

async function insertChild(
  orm: Orm,
  child: Omit<typeof children.$inferInsert, 'loginId'>,
): Promise<string> {
  const [inserted] = await orm
    .insert(children)
    .values({ ...child, loginId: drawLoginId() })
    .onConflictDoNothing({ target: children.loginId })
    .returning({ id: children.id });
  return inserted?.id ?? insertChild(orm, child);
}

export async function addChild(
  context: Context,
  parentId: string,
  request: z.output<typeof newChild>,
) {
  const { firstName, grade, classLetter, requestId } = request;
  const passwordHash = await hashPassword(request.password);
  const childId = await context.database.transaction(async (orm) => {
    // Locking the parent puts a retry in line behind the first try.
    const [locked] = await orm
      .select()
      .from(parents)
      .where(eq(parents.id, parentId))
      .for('no key update');
    const language = request.language ?? orRefuse(locked, 'not_signed_in').language;
    const details = {
      firstName,
      grade,
      classLetter,
      passwordHash,
      language,
      ...(await resolvePlace(orm, request)),
    };

    const siblings = await orm
      .select({ id: children.id, requestId: children.requestId })
      .from(children)
      .where(eq(children.creatorId, parentId));
    const saved = siblings.find((sibling) => sibling.requestId === requestId);
    if (saved) {
      await updateChild(orm, saved.id, details);
      return saved.id;
    }
    if (siblings.length >= MOST_CHILDREN) throw new Refusal('too_many_children');

    const createdAt = context.now();
    const origin = { creatorId: parentId, requestId, createdAt, gradeYear: schoolYearNow(context) };
    const id = await insertChild(orm, { ...details, ...origin, streak: NO_STREAK });
    await orm
      .insert(parentLinks)
      .values({ parentId, childId: id, role: 'creator', status: 'active', createdAt });
    return id;
  });
  return readCard(context, { parentId, childId });
}

export async function editChild(context: Context, call: ChildCall, change: Partial<ChildDetails>) {
  await context.database.transaction(async (orm) => {
    const { child } = await ownChild(orm, call);
    // A district means nothing in another city.
    const isMoving = change.cityId !== undefined && change.cityId !== child.cityId;
    const edited = { ...child, ...(isMoving && { districtId: null }), ...change };
    await updateChild(orm, child.id, {
      firstName: edited.firstName,
      grade: edited.grade,
      gradeYear: edited.grade === child.grade ? child.gradeYear : schoolYearNow(context),
      classLetter: edited.classLetter,
      ...(await resolvePlace(orm, edited)),
    });
  });
  return readCard(context, call);
}

export async function answerSchoolYear(context: Context, call: ChildCall, moveUp: boolean) {
  await context.database.transaction(async (orm) => {
    const { child } = await ownChild(orm, call);
    if (!isGradeInDoubt(context, child)) return;
    await updateChild(orm, child.id, {
      grade: child.grade + (moveUp ? 1 : 0),
      gradeYear: schoolYearNow(context),
    });
  });
  return readCard(context, call);
}

export async function resetChildPassword(context: Context, call: ChildCall, password: string) {
  const passwordHash = await hashPassword(password);
  await context.database.transaction(async (orm) => {
    const { child } = await ownChild(orm, call);
    await orm.update(children).set({ passwordHash }).where(eq(children.id, child.id));
    await closeSessionsOf(orm, { id: child.id, role: 'child' });
    await liftThrottle(context, orm, 'childSignIn', child.loginId);
  });
}

export async function deleteChild(context: Context, call: ChildCall, parentPassword: string) {
  await ownChild(context.database.orm, call);
  await confirmPassword(context, call.parentId, parentPassword);
  await context.database.transaction((orm) =>
    orm.delete(children).where(eq(children.id, call.childId)),
  );
}
