/** The most digits that an amount may have before its decimal mark. */
export const MAX_INTEGER_DIGITS = 15;
