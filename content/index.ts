import { GRADES, type Grade } from '../contract/curriculum';
import type { QuestionFileRow } from '../contract/questionFile';
import { COMPUTER_SCIENCE } from './cs';
import { ENGLISH } from './english';
import { gradeRows, packRows } from './kit/rows';
import { LOGIC } from './logic';
import { MATHEMATICS } from './math';
import { CS_PACK_8_11 } from './packs/cs-8-11';
import { LOGIC_PACK_1_4 } from './packs/logic-1-4';
import { LOGIC_PACK_5_7 } from './packs/logic-5-7';
import { LOGIC_PACK_8_11 } from './packs/logic-8-11';
import { MATH_PACK_1_4 } from './packs/math-1-4';
import { MATH_PACK_5_7 } from './packs/math-5-7';
import { MATH_PACK_8_11 } from './packs/math-8-11';
import { PHYSICS_PACK_8_11 } from './packs/physics-8-11';
import { PHYSICS } from './physics';
import { SCIENCE } from './science';

export const SUBJECT_PLANS = [MATHEMATICS, SCIENCE, PHYSICS, COMPUTER_SCIENCE, LOGIC, ENGLISH];

export const PACK_PLANS = [
  MATH_PACK_1_4,
  MATH_PACK_5_7,
  MATH_PACK_8_11,
  LOGIC_PACK_1_4,
  LOGIC_PACK_5_7,
  LOGIC_PACK_8_11,
  PHYSICS_PACK_8_11,
  CS_PACK_8_11,
];

/** The starter bank for these grades, with every pack, as rows of the question file. */
export function* starterRows(grades: readonly Grade[] = GRADES): Generator<QuestionFileRow> {
  for (const plan of SUBJECT_PLANS) {
    for (const grade of grades) yield* gradeRows(plan, grade);
  }
  for (const pack of PACK_PLANS) yield* packRows(pack);
}
