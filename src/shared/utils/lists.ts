/** FlashList's default on a phone. Its default in a browser renders twice as many hidden rows. */
export const LIST_DRAW_DISTANCE = 250;
