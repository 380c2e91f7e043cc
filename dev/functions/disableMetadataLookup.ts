import { METADATA_VARIABLES } from "../backend/environment";

// The emulator's discovery process does not inherit these variables.
Object.assign(process.env, METADATA_VARIABLES);
