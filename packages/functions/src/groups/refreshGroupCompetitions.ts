// SLOT(trips): idempotent; brings the group's trips, seasons and ladders in line with its members after a claim, an
// undo, a rename, a departure or an account deletion.
export async function refreshGroupCompetitions(_groupId: string): Promise<void> {}
