import { RequestError } from "@turncard/lib/errors/RequestError";
import { z } from "zod";
import { ACCOUNT_CALLABLES } from "../account/accountCallables";
import { ALERT_CALLABLES } from "../alerts/alertCallables";
import { CARD_CALLABLES } from "../cards/cardCallables";
import { CLAIM_CALLABLES } from "../claims/claimCallables";
import { getServerTime } from "../clock/getServerTime";
import { GROUP_CALLABLES } from "../groups/groupCallables";
import { HANDICAP_CALLABLES } from "../handicaps/handicapCallables";
import { joinOuting } from "../join/joinOuting";
import { previewCode } from "../join/previewCode";
import { replaceJoinCode } from "../join/replaceJoinCode";
import { LADDER_CALLABLES } from "../ladders/ladderCallables";
import { MESSAGE_CALLABLES } from "../messages/messageCallables";
import { OUTING_CALLABLES } from "../outings/outingCallables";
import { SEASON_CALLABLES } from "../seasons/seasonCallables";
import { SETTLEMENT_CALLABLES } from "../settlement/settlementCallables";
import { SPONSOR_CALLABLES } from "../sponsors/sponsorCallables";
import { TRIP_CALLABLES } from "../trips/tripCallables";
import { type CallContext, parseRequest } from "./implementCallable";

export const CALLABLES = [
  getServerTime,
  previewCode,
  joinOuting,
  replaceJoinCode,
  ...OUTING_CALLABLES,
  ...SETTLEMENT_CALLABLES,
  ...CARD_CALLABLES,
  ...MESSAGE_CALLABLES,
  ...ALERT_CALLABLES,
  ...SPONSOR_CALLABLES,
  ...GROUP_CALLABLES,
  ...HANDICAP_CALLABLES,
  ...CLAIM_CALLABLES,
  ...ACCOUNT_CALLABLES,
  ...TRIP_CALLABLES,
  ...SEASON_CALLABLES,
  ...LADDER_CALLABLES,
];

const apiRequestSchema = z.object({ name: z.string(), request: z.unknown() });

/** Runs the callable that `data.name` selects, with `data.request`. */
export async function dispatchRequest(data: unknown, context: CallContext): Promise<unknown> {
  const { name, request } = parseRequest(apiRequestSchema, data);
  const callable = CALLABLES.find((candidate) => candidate.name === name);
  if (!callable) throw new RequestError("invalidRequest", `no callable is named "${name}"`);
  return callable.handleRequest(request, context);
}
