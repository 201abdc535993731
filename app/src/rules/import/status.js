// Whether a list's status means that a case is over.
import { fold } from '../words/text';
import { quoted } from './values';

const anyOf = (words) => words.trim().replace(/\s+/g, '|');

const PLAINLY = /^(active|open|archived|closed)$/;
const OVER = anyOf(`archived? closed inactive disposed concluded completed? finished finali[sz]ed settled dismissed withdrawn discontinued
  decided resolved terminated won lost clos cloturee? classee? terminee? archivee? erledigt abgeschlossen abgelegt beendet archiviert
  geschlossen cerrado archivado chius[oa] archiviat[oa]`);
// These go on to say how or when it ended. Any other word, as in "Completed discovery", may be what is over.
const HOW = anyOf('case matter file on at in by of off out with without for as after and le sans par am durch el por il');
const CLOSED = new RegExp(`^(case |matter |file )?(${OVER})\\b(?! +(?!(${HOW}|${OVER})\\b)[a-z])`);
const STILL_RUNNING = new RegExp(
  `\\b(${anyOf('re-?opened appeal\\w* pending awaiting part\\w* discovery disclosure motions? pleadings? depositions? interim evidence')})\\b`
);
const LONGEST = 200;

/** { status, stage }. What a running case's status says beyond that is its stage, unless the row has one. */
export const readStatus = ({ result, cell, fit }) => {
  const written = cell('status');
  const said = fold(written.slice(0, LONGEST));
  const status = CLOSED.test(said) && !STILL_RUNNING.test(said) ? 'archived' : 'active';
  if (!said || PLAINLY.test(said)) return { status: said && status };
  if (status === 'active' && !cell('stage')) {
    result.remarks.push(`${quoted(written)} is read as active, and becomes the case’s stage.`);
    return { status, stage: fit('case', 'stage', written) };
  }
  result.noteLines.push(`Status: ${written}`);
  result.remarks.push(`${quoted(written)} is read as ${status}, and goes into the case’s note.`);
  return { status };
};
