// A phone turns all that it stores or sends into base64, which holds up its screen.
export const CHUNKS_A_BLOCK = 1;
