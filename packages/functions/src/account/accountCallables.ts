import type { CallableImplementation } from "../callables/implementCallable";
import { deleteAccount } from "./deleteAccount";
import { renameAccount } from "./renameAccount";

export const ACCOUNT_CALLABLES: CallableImplementation[] = [renameAccount, deleteAccount];
