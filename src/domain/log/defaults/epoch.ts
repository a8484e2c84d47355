/** The default of a timestamp that every creating entry writes. */
export const EPOCH = '1970-01-01T00:00:00.000Z';
