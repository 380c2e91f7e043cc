import "./disableMetadataLookup";
import { createFunctions } from "@turncard/functions/createFunctions";
import { initializeApp } from "firebase-admin/app";
import { createDevelopmentServices } from "./services";

initializeApp();

export const { api, requestCode, verifyCode, readCard, media, web, onScoreWritten, onSettingsWritten } =
  createFunctions(createDevelopmentServices(__dirname));
