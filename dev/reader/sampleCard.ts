/** What `sample-card.jpg` shows. It matches the seeded outing. */
export const SAMPLE_STROKES_BY_NAME = {
  Maya: [4, 5, 3, 5, 4, 5, 3, 5, 4],
  Sam: [5, 4, 3, 5, 6, 4, 3, 6, 5],
  Cal: [5, 6, 4, 5, 6, 5, 3, 6, 5],
  Jo: [5, 6, 4, 5, 5, 5, 4, 6, 5],
};
