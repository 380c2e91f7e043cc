import type { AlertText } from "@turncard/lib/alerts/alertText";
import { computeScoreAlert } from "@turncard/lib/alerts/scoreAlerts";
import { createRound } from "@turncard/lib/scoring/round";
import { resolveScores } from "@turncard/lib/sync/resolveScores";
import { orderBy, uniqBy } from "es-toolkit";
import type { Board, VersionedScoreDocument } from "./boardDocument";

export function isHandled({ handledVersionById }: Board, { id, version }: VersionedScoreDocument): boolean {
  return version <= (handledVersionById[id] ?? "");
}

function selectLatestVersions(documents: readonly VersionedScoreDocument[]): VersionedScoreDocument[] {
  return uniqBy(orderBy(documents, ["version"], ["desc"]), (document) => document.id);
}

/** Returns `board` with the documents of one save, and the alert that the save is due. */
export function mergeSave(
  board: Board,
  documents: readonly VersionedScoreDocument[],
): { board: Board; alert: AlertText | null } {
  const savedDocuments = selectLatestVersions(documents).filter((document) => !isHandled(board, document));
  const scoreDocuments = selectLatestVersions([...board.scoreDocuments, ...savedDocuments]);
  const { alert, history } = computeScoreAlert({
    outingName: board.outing.name,
    round: createRound(board.outing, board.entries, resolveScores(scoreDocuments)),
    savedDocuments,
    history: board.alertHistory,
  });
  const handledVersionById = {
    ...board.handledVersionById,
    ...Object.fromEntries(savedDocuments.map(({ id, version }) => [id, version])),
  };
  return { board: { ...board, scoreDocuments, handledVersionById, alertHistory: history }, alert };
}
