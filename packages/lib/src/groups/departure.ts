import { without } from "es-toolkit";
import type { Group } from "../schema/group";

type GroupRoles = Pick<Group, "userIds" | "captainIds">;

/** Returns the roles once `userId` has left. The longest-standing account succeeds an only captain. */
export function getRolesAfterDeparture(group: GroupRoles, userId: string): GroupRoles {
  const userIds = without(group.userIds, userId);
  const captainIds = without(group.captainIds, userId);
  return { userIds, captainIds: captainIds.length > 0 ? captainIds : userIds.slice(0, 1) };
}
