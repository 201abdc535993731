/** Sizes in points. */
export const PAPERS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

export const PAPER_MARGIN = 40;

// From the paperSize data of Unicode's CLDR.
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const paperIn = (region) => (LETTER_REGIONS.includes(region) ? 'Letter' : 'A4');
