// SLOT(day): rebuilds the board document; deletes it when the outing no longer exists.
export async function refreshBoard(_outingId: string): Promise<void> {}
