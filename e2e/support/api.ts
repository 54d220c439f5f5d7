import { randomInt, randomUUID } from 'node:crypto';

import type { OpenAttempt } from '../../contract/api/attempts';
import type { Language, Subject } from '../../contract/curriculum';
import { HttpApi, type SignedIn } from '../../scripts/httpApi';
import { GRADE, rightAnswerTo } from './bank';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every test starts here on the server's clock: 10:00 in Baku, on a day in term 2. */
export const START = Date.parse('2026-12-08T10:00:00+04:00');

export const PARENT_PASSWORD = 'parent-password';
export const PUPIL_PASSWORD = 'pupil-password';

export type Person = SignedIn;
export type Parent = Person & { email: string };
export type Pupil = Person & { id: string; loginId: string; name: string; parent: Parent };

interface PupilOptions {
  name?: string;
  language?: Language;
  hasAccess?: boolean;
  parent?: Parent;
  /** Pupils who are given the same one are classmates. */
  school?: string;
}

export const newSchool = () => String(randomInt(1000, 1_000_000));

/** Sets a test's scene through the stand-in's real routes. */
export class Api extends HttpApi {
  private clock = { server: START, local: performance.now() };

  override async setClock(time: number) {
    await super.setClock(time);
    this.clock = { server: time, local: performance.now() };
  }

  advanceClock(milliseconds: number) {
    return this.setClock(this.clock.server + performance.now() - this.clock.local + milliseconds);
  }

  async newParent(name = 'Leyla Məmmədova', language: Language = 'en'): Promise<Parent> {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const body = { name, email, phone: '+994502234567', password: PARENT_PASSWORD, language };
    return { email, session: await this.call(null, 'POST /auth/parent/register', { body }) };
  }

  async newPupil(options: PupilOptions = {}): Promise<Pupil> {
    const { name = 'Aysel', language = 'en', hasAccess = true, school = newSchool() } = options;
    const parent = options.parent ?? (await this.newParent(undefined, language));
    const baku = (await this.call(null, 'GET /regions')).find(
      ({ districts }) => districts.length > 1,
    )!;
    const { id, loginId = '' } = await this.call(parent, 'POST /children', {
      body: {
        firstName: name,
        grade: GRADE,
        cityId: baku.id,
        districtId: baku.districts[0]!.id,
        school,
        classLetter: 'A',
        password: PUPIL_PASSWORD,
        language,
      },
    });
    if (hasAccess) {
      const body = { childId: id, transactionId: `local-${randomUUID()}` };
      await this.call(parent, 'POST /access/verify', { body });
    }
    const body = { loginId, password: PUPIL_PASSWORD };
    const session = await this.call(null, 'POST /auth/child/login', { body });
    return { id, loginId, name, parent, session };
  }

  /** Answers the first `right` questions rightly, and the rest wrongly. */
  finish(pupil: Person, { id, questions }: OpenAttempt, right: number) {
    const answers = questions.map(({ id: questionId, text, options }, place) => {
      const rightIndex = options.indexOf(rightAnswerTo(text));
      return {
        questionId,
        chosenIndex: (rightIndex + (place < right ? 0 : 1)) % 4,
        seq: place + 1,
      };
    });
    return this.call(pupil, 'POST /attempts/:id/submit', { params: { id }, body: { answers } });
  }

  startRound(pupil: Person, subject: Subject = 'math') {
    return this.call(pupil, 'POST /rounds/daily', { body: { subject } });
  }

  async playRound(pupil: Person, right: number, subject: Subject = 'math') {
    return this.finish(pupil, await this.startRound(pupil, subject), right);
  }
}
