// SLOT(groups): idempotent; called after Finish, Reopen and deletion have committed.
export async function recomputeHandicaps(_scope: {
  groupId: string;
  isSim: boolean;
  memberIds: readonly string[];
}): Promise<void> {}
