/** Increment before publishing packs whose bytes differ from the published ones. */
export const PACK_VERSION = 4;
