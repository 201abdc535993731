// A browser pays for each request and each stored value more than for their bytes. Seven chunks fit the server's 1 MB.
// Vaults are laid out by this number, so it cannot change.
export const CHUNKS_A_BLOCK = 7;
