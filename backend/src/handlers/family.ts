import type { accessRoutes } from '../../../contract/api/access';
import type { childRoutes } from '../../../contract/api/children';
import type { linkRoutes } from '../../../contract/api/links';
import type { placeRoutes } from '../../../contract/api/places';
import { REGIONS } from '../rules/regions';
import { redeemPurchase } from '../services/family/accessGrants';
import { listCards } from '../services/family/cards';
import {
  addChild,
  answerSchoolYear,
  deleteChild,
  editChild,
  resetChildPassword,
} from '../services/family/childProfiles';
import { readDashboard, readMistakes } from '../services/family/dashboard';
import { readFamily } from '../services/family/parentHome';
import { suggestSchools } from '../services/family/schools';
import { decideLink, makeLinkCode, redeemLinkCode } from '../services/family/secondParents';
import type { ChildCall } from '../services/family/visibility';
import { done, type Handlers } from './handler';

type FamilyRoutes = typeof placeRoutes &
  typeof childRoutes &
  typeof linkRoutes &
  typeof accessRoutes;

const about = (call: { caller: { id: string }; params: { id: string } }): ChildCall => ({
  parentId: call.caller.id,
  childId: call.params.id,
});

export const familyHandlers: Handlers<keyof FamilyRoutes> = {
  'GET /regions': async (_context, call) => REGIONS[await call.language()],
  'GET /schools': (context, { query }) => suggestSchools(context, query.cityId, query.q),

  'GET /family': async (context, call) =>
    readFamily(context, call.caller.id, await call.language()),
  'GET /children': (context, { caller }) => listCards(context, caller.id),
  'POST /children': (context, { caller, body }) => addChild(context, caller.id, body),
  'PATCH /children/:id': (context, call) => editChild(context, about(call), call.body),
  'POST /children/:id/school-year': (context, call) =>
    answerSchoolYear(context, about(call), call.body.moveUp),
  'POST /children/:id/password': (context, call) =>
    done(resetChildPassword(context, about(call), call.body.password)),
  'POST /children/:id/delete': (context, call) =>
    done(deleteChild(context, about(call), call.body.password)),
  'GET /children/:id/dashboard': async (context, call) =>
    readDashboard(context, about(call), await call.language()),
  'GET /children/:id/topics/:topicId/mistakes': async (context, call) =>
    readMistakes(context, about(call), call.params.topicId, await call.language()),

  'POST /children/:id/link-codes': (context, call) => makeLinkCode(context, about(call)),
  'POST /links/redeem': (context, { caller, body }) =>
    redeemLinkCode(context, caller.id, body.code),
  'PATCH /links/:id': (context, { caller, params, body }) =>
    decideLink(context, caller.id, params.id, body.action),

  'POST /access/verify': (context, { caller, body }) =>
    redeemPurchase(context, { parentId: caller.id, childId: body.childId }, body.transactionId),
};
