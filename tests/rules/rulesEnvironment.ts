import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { memoize } from "es-toolkit";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  type QueryConstraint,
  query,
  setDoc,
  setLogLevel,
} from "firebase/firestore";
import { afterAll, beforeAll } from "vitest";
import { LOOPBACK_HOST } from "../../dev/backend/addresses";
import { getPort } from "../../dev/backend/environment";

/**
 * Each role is also its user id. `owner` and `partner` play in foursome 1 and `rival` in foursome 2, of both the
 * outing and the trip. `member` and `captain` are in the group and not playing. `stranger` is in no group.
 */
const ROLES = ["owner", "partner", "rival", "member", "captain", "stranger", "signedOut"] as const;
export type Role = (typeof ROLES)[number];

const EVENT = { groupId: "group", participantUserIds: ["owner", "partner", "rival"] };
const OUTING = { ...EVENT, status: "open", foursomeByUserId: { owner: 1, partner: 1, rival: 2 } };

const BASE_DOCUMENTS = {
  ...Object.fromEntries(ROLES.map((role) => [`users/${role}`, { firstName: role, lastName: "Golfer" }])),
  "groups/group": { captainIds: ["captain"], userIds: ["owner", "partner", "rival", "member", "captain"] },
  "outings/open": OUTING,
  "outings/open/entries/ownerEntry": { foursome: 1 },
  "outings/open/entries/partnerEntry": { foursome: 1 },
  "outings/open/entries/rivalEntry": { foursome: 2 },
  "outings/finished": { ...OUTING, status: "finished" },
  "outings/finished/entries/ownerEntry": { foursome: 1 },
  "trips/trip": EVENT,
};

let environment: RulesTestEnvironment;

const getFirestore = memoize((role: Role) =>
  (role === "signedOut" ? environment.unauthenticatedContext() : environment.authenticatedContext(role)).firestore(),
);

/** Gives the calling test file a project of its own, with the current rules and the base documents. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { host: LOOPBACK_HOST, port: getPort("firestore"), rules: await readFile("firestore.rules", "utf8") },
    });
    await seedDocuments(BASE_DOCUMENTS);
  });
  afterAll(() => environment.cleanup());
}

export function seedDocuments(fieldsByPath: Record<string, object>): Promise<void> {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(fieldsByPath).map(([path, fields]) => setDoc(doc(firestore, path), fields, { merge: true })),
    );
  });
}

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === "permission-denied") return false;
    throw error;
  }
}

export function canGet(role: Role, path: string): Promise<boolean> {
  return isAllowed(getDoc(doc(getFirestore(role), path)));
}

export function canList(role: Role, path: string, ...constraints: QueryConstraint[]): Promise<boolean> {
  return isAllowed(getDocs(query(collection(getFirestore(role), path), ...constraints)));
}

export function canWrite(role: Role, path: string, fields: object): Promise<boolean> {
  return isAllowed(setDoc(doc(getFirestore(role), path), fields, { merge: true }));
}

export function canDelete(role: Role, path: string): Promise<boolean> {
  return isAllowed(deleteDoc(doc(getFirestore(role), path)));
}

/** Returns the roles for which `attempt` is allowed, in the order of `ROLES`. */
export async function getAllowedRoles(attempt: (role: Role) => Promise<boolean>): Promise<Role[]> {
  const allowedRoles: Role[] = [];
  for (const role of ROLES) {
    if (await attempt(role)) allowedRoles.push(role);
  }
  return allowedRoles;
}
