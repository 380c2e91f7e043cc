// SLOT(groups): an index typed for an entry becomes the seed of a member with no handicap. Called after roster commits.
export async function seedMissingHandicaps(_outingId: string): Promise<void> {}
