// SLOT(trips): idempotent; called after a day's outing is edited, finished, reopened or deleted.
export async function refreshTrip(_tripId: string): Promise<void> {}
