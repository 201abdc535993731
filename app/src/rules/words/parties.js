import { wordsOf } from './text';

// Words that do not tell one party from another: company forms, and the small words around a name.
const UNTELLING = new Set(
  `the and of et al ux mr mrs ms dr esq sons inc incorporated corp corporation co company llc llp lllp lp pllc pc na ltd limited plc pty pvt
   gmbh mbh ag kg ug ohg gbr ev se und sa sas sasu sarl eurl sci snc cie spa srl sl bv nv ab oy`.split(/\s+/)
);

export const tellingWordsOf = (party) => wordsOf(party).filter((word) => !UNTELLING.has(word));

/**
 * What any two spellings of a party share, for each party in `text`: "ETC Field Services, L.L.C." has a key in common with
 * "ETC Field Services", and "Roe, Jane" with "Jane Roe".
 */
export const partyKeys = (text = '') => {
  const keys = [text, ...text.split(/[;\n]| and | & /i)].flatMap((party) => {
    const words = tellingWordsOf(party.replace(/[.'’]/g, ''));
    return [words.join(''), [...words].sort().join('')];
  });
  return [...new Set([wordsOf(text).join(''), ...keys])].filter(Boolean);
};
