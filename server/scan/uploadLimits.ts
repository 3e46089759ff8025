const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_BODY_BYTES = 8 * BYTES_PER_MEGABYTE;
/** Across the open requests of one instance. Parsing a body takes several times its size. */
export const MAX_BUFFERED_UPLOAD_BYTES = 40 * BYTES_PER_MEGABYTE;
export const MAX_PIXEL_COUNT = 40_000_000;
