import type { CallableImplementation } from "../callables/implementCallable";
import { createGroup, deleteCourse, renameGroup } from "./editGroup";
import { removeGroupUser } from "./removeGroupUser";
import { setCaptain } from "./setCaptain";

export const GROUP_CALLABLES: CallableImplementation[] = [
  createGroup,
  renameGroup,
  deleteCourse,
  setCaptain,
  removeGroupUser,
];
