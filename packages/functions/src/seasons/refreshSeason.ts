// SLOT(trips): idempotent; called after an attached outing is finished, reopened or deleted.
export async function refreshSeason(_groupId: string, _seasonId: string): Promise<void> {}
