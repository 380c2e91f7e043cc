import { LIMITS } from "../limits";

export const CARD_ERRORS = {
  cameraDenied: "Turncard isn't allowed to use the camera. You can turn it on in Settings.",
  uploadFailed: "The photo didn't upload. It's still on this phone, so you can try again.",
  readFailed: "Something went wrong on our side while reading it. Your photo is safe.",
  notAScorecard: "We couldn't find a scorecard in this photo. Lay the card flat and fill the frame with it.",
  blankScorecard: "We found the card, but no scores on it. Check that the side you wrote on is in the photo.",
  photoCorrupt: "That file is damaged or isn't a photo. Try another one.",
  photoTooLarge: `That photo is too large. The limit is ${LIMITS.uploadBytes / 2 ** 20} MB and ${LIMITS.uploadPixels / 1e6} megapixels.`,
  tooManyUploads: `You can upload ${LIMITS.uploadsPerHour} photos an hour. Try again a little later.`,
  tooManyCardReads: `You can scan ${LIMITS.cardReadsPerHour} cards an hour. Type this one in, or try again later.`,
} as const;
