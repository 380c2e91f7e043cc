import type { User } from "@turncard/lib/schema/user";

// SLOT(groups): link at once or file an approval request; a refused claim must not throw.
export async function claimGuestWithCode(_claim: { user: User; groupId: string; memberId: string }): Promise<void> {}
