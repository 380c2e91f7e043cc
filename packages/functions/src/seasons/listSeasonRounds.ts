import { listSeasonRoundsCallable } from "@turncard/lib/callables/seasons";
import { selectFullRounds } from "@turncard/lib/competitions/fullRounds";
import { orderBy } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";
import { readGroup, requireMember } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { readDocument } from "../database/documents";
import { getSeasonReference, readSeasonResults } from "./seasonDocuments";

export const listSeasonRounds = implementCallable(
  listSeasonRoundsCallable,
  async ({ memberId, ...key }, { userId }) => {
    requireMember(await readGroup(key.groupId), userId);
    const season = await readDocument(getSeasonReference(key));
    const results = await getFirestore().runTransaction((transaction) => readSeasonResults(transaction, season), {
      readOnly: true,
    });
    return orderBy(results, ["date", "outingCreatedAt"], ["desc"]).flatMap(
      ({ id, outingName, course, date, players }) =>
        players
          .filter((round) => round.memberId === memberId)
          .map((round) => ({
            ...round,
            outingId: id,
            outingName,
            courseName: course.name,
            date,
            isFullRound: selectFullRounds(players).includes(round),
          })),
    );
  },
);
