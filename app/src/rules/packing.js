/** Options for fflate's streams that pack. With no dictionary at all they save up 96 kB, and then hold a phone's thread to pack it. */
export const PACK_AS_IT_COMES = { dictionary: new Uint8Array(0) };
