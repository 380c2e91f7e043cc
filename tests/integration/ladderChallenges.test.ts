import type { CallableRequest } from "@turncard/lib/callables/defineCallable";
import {
  correctMatchCallable,
  issueChallengeCallable,
  reportMatchCallable,
  voidChallengeCallable,
} from "@turncard/lib/callables/ladders";
import { beforeEach, describe, expect, test } from "vitest";
import { readMemberByName } from "../../dev/fixtures/groups";
import {
  CHALLENGER_WIN,
  challengeRungAbove,
  createGroupWithLadder,
  DEFENDER_WIN,
  type GroupWithLadder,
  playLadderMatch,
  readChallengeStatuses,
  readRungNames,
} from "../../dev/fixtures/ladders";
import { readPushes } from "../../dev/fixtures/pushes";
import { callAs } from "../../dev/fixtures/server";

let fixture: GroupWithLadder;
beforeEach(async () => {
  fixture = await createGroupWithLadder();
});

async function buildChallengeRequest(
  challengerName: string,
  defenderName: string,
): Promise<CallableRequest<typeof issueChallengeCallable>> {
  const challenger = await readMemberByName(fixture.groupId, challengerName);
  const defender = await readMemberByName(fixture.groupId, defenderName);
  return { ...fixture.key, challengeId: "challenge", challengerId: challenger.id, defenderId: defender.id };
}

describe("issueChallenge", () => {
  test("pushes one callout to the defender when the request is repeated", async () => {
    const request = await buildChallengeRequest("Sam Whitlock", "Dev Raman");

    await callAs(fixture.sam, issueChallengeCallable, request);
    await callAs(fixture.sam, issueChallengeCallable, request);

    expect(await readPushes(fixture.dev)).toMatchObject([
      { title: "Sam Whitlock called you out", body: "Rung 2 of Saturday Ladder is on the line." },
    ]);
  });

  test("keeps the challenge when the push fails", async () => {
    const request = await buildChallengeRequest("Sam Whitlock", "Dev Raman");
    const pushSender = { send: () => Promise.reject(new Error("relay is unreachable")) };

    await callAs(fixture.sam, issueChallengeCallable, request, { pushSender });

    expect(await readChallengeStatuses(fixture.key)).toEqual(["issued"]);
  });

  test("refuses a defender two rungs above", async () => {
    const request = await buildChallengeRequest("Sam Whitlock", "Maya Ortiz");

    await expect(callAs(fixture.sam, issueChallengeCallable, request)).rejects.toMatchObject({ code: "notRungAbove" });
  });

  test("refuses a player who acts for a guest", async () => {
    await expect(challengeRungAbove(fixture.key, fixture.dev, "Cal Foster")).rejects.toMatchObject({
      code: "notAllowed",
    });
  });

  test("refuses a captain who acts for a player with an account", async () => {
    await expect(challengeRungAbove(fixture.key, fixture.maya, "Sam Whitlock")).rejects.toMatchObject({
      code: "notAllowed",
    });
  });

  test("opens one of two simultaneous challenges that share a player", async () => {
    const { key, dev, sam } = fixture;

    await Promise.allSettled([challengeRungAbove(key, dev), challengeRungAbove(key, sam)]);

    expect(await readChallengeStatuses(key)).toEqual(["issued"]);
  });
});

describe("reportMatch", () => {
  test("swaps the rungs once when both players report the challenger's win", async () => {
    const { key, dev, sam } = fixture;
    const request = { ...(await challengeRungAbove(key, sam)), result: CHALLENGER_WIN };

    await Promise.all([callAs(sam, reportMatchCallable, request), callAs(dev, reportMatchCallable, request)]);

    expect(await readRungNames(key)).toEqual(["Maya", "Sam", "Dev", "Cal"]);
  });

  test("applies two different matches that are reported simultaneously", async () => {
    const { key, maya, dev } = fixture;

    await Promise.all([
      playLadderMatch(key, dev, CHALLENGER_WIN),
      playLadderMatch(key, maya, CHALLENGER_WIN, "Cal Foster"),
    ]);

    expect(await readRungNames(key)).toEqual(["Dev", "Maya", "Cal", "Sam"]);
  });

  test("refuses a second report that differs", async () => {
    const challengeKey = await playLadderMatch(fixture.key, fixture.sam, CHALLENGER_WIN);

    const request = callAs(fixture.dev, reportMatchCallable, { ...challengeKey, result: DEFENDER_WIN });

    await expect(request).rejects.toMatchObject({ code: "matchAlreadyReported" });
  });

  test("refuses a player who is not in the match", async () => {
    const challengeKey = await challengeRungAbove(fixture.key, fixture.dev);

    const request = callAs(fixture.sam, reportMatchCallable, { ...challengeKey, result: CHALLENGER_WIN });

    await expect(request).rejects.toMatchObject({ code: "notParticipant" });
  });

  test("refuses an impossible margin", async () => {
    const request = playLadderMatch(fixture.key, fixture.sam, { outcome: "challengerWon", margin: "2 & 3" });

    await expect(request).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a challenge that a captain voided", async () => {
    const challengeKey = await challengeRungAbove(fixture.key, fixture.sam);
    await callAs(fixture.maya, voidChallengeCallable, challengeKey);

    const request = callAs(fixture.sam, reportMatchCallable, { ...challengeKey, result: CHALLENGER_WIN });

    await expect(request).rejects.toMatchObject({ code: "challengeVoided" });
  });
});

describe("correctMatch", () => {
  test("restores the rungs when the defender turns out to have won", async () => {
    const { key, maya, sam } = fixture;
    const challengeKey = await playLadderMatch(key, sam, CHALLENGER_WIN);

    await callAs(maya, correctMatchCallable, { ...challengeKey, result: DEFENDER_WIN });

    expect(await readRungNames(key)).toEqual(["Maya", "Dev", "Sam", "Cal"]);
  });

  test("voids a challenge that was issued from the wrongly won rung", async () => {
    const { key, maya, sam } = fixture;
    const challengeKey = await playLadderMatch(key, sam, CHALLENGER_WIN);
    await challengeRungAbove(key, sam);

    await callAs(maya, correctMatchCallable, { ...challengeKey, result: DEFENDER_WIN });

    expect(await readChallengeStatuses(key)).toEqual(["played", "void"]);
  });

  test("refuses any result but the latest", async () => {
    const { key, maya, sam } = fixture;
    const earlierKey = await playLadderMatch(key, sam, CHALLENGER_WIN);
    await playLadderMatch(key, sam, CHALLENGER_WIN);

    const request = callAs(maya, correctMatchCallable, { ...earlierKey, result: DEFENDER_WIN });

    await expect(request).rejects.toMatchObject({ code: "notLatestMatch" });
  });
});
