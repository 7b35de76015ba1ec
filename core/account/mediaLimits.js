// What an uploaded picture may weigh and measure.
export const MAX_UPLOAD_MEGABYTES = 20;
export const MAX_UPLOAD_MEGAPIXELS = 64;

/** Pictures are kept with at most this many pixels on their longer side. */
export const STORED_PICTURE_SIDE = 2048;
