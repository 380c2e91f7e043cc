import type { SignUp } from "@turncard/lib/callables/auth";
import { USER_COLLECTION, type User } from "@turncard/lib/schema/user";
import { getFullName, getNameKey } from "@turncard/lib/text/names";
import type { Transaction } from "firebase-admin/firestore";
import { openCollection, readDocuments } from "../database/documents";

/**
 * Returns the account for `signUp.email`, unchanged, or creates it. The user document is the only record of the email:
 * Firebase Authentication creates its own record, with the same id, at the first custom-token sign-in.
 */
export async function findOrCreateUser(transaction: Transaction, signUp: SignUp): Promise<User> {
  const users = openCollection(USER_COLLECTION);
  const [existingUser] = await readDocuments(users.where("email", "==", signUp.email).limit(1), transaction);
  if (existingUser) return existingUser;

  const reference = users.doc();
  const user = { ...signUp, id: reference.id, signUpNameKey: getNameKey(getFullName(signUp)), createdAt: Date.now() };
  transaction.create(reference, user);
  return user;
}
