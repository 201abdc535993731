// Whether a list's status means that a case is over.
import { t } from '@lingui/core/macro';
import { fold } from '../words/text';
import { labelledLine } from './noteLines';
import { quoted } from './values';

const anyOf = (words) => words.trim().replace(/\s+/g, '|');

const PLAIN = anyOf(`active open archived closed aktiv offen laufend archiviert abgelegt geschlossen actif ouverte? en.cours archivee? clos
  attiv[oa] apert[oa] in.corso archiviat[oa] chius[oa] activ[oa] abiert[oa] en.curso archivad[oa] cerrad[oa]`);
const PLAINLY = new RegExp(`^(${PLAIN})$`);
const OVER = anyOf(`archived? closed inactive disposed concluded completed? finished finali[sz]ed settled dismissed withdrawn discontinued
  decided resolved terminated won lost clos cloturee? classee? terminee? archivee? erledigt abgeschlossen abgelegt beendet archiviert
  geschlossen cerrad[oa] archivad[oa] chius[oa] archiviat[oa]`);
// These go on to say how or when it ended. Any other word, as in "Completed discovery", may be what is over.
const HOW = anyOf('case matter file on at in by of off out with without for as after and le sans par am durch el por il');
const CLOSED = new RegExp(`^(case |matter |file )?(${OVER})\\b(?! +(?!(${HOW}|${OVER})\\b)[a-z])`);
const UNFINISHED = anyOf(`re-?opened appeal\\w* pending awaiting part\\w* discovery disclosure motions? pleadings? depositions? interim evidence
  mediation leave principle instance berufung appel appello recurso apelacion (completed?|finished|finali[sz]ed)\\W+(?!(${HOW}|${OVER})\\b)[a-z]+
  for.(judge?ment|orders?|decision|ruling|award|arguments?|hearing|trial)`);
const STILL_RUNNING = new RegExp(`\\b(${UNFINISHED})\\b`);
const CALLED_OFF = /^(hearing )?(vacated|cancell?ed|off calendar|annulee?|aufgehoben|abgesagt|annullat[oa]|(anul|cancel)ad[oa]|sin efecto)$/;

const LONGEST = 200;

export const isCalledOff = (written) => CALLED_OFF.test(fold(written.slice(0, LONGEST)));

/**
 * { status, stage }, once the row's dates are read. What a running case's status says beyond that is its stage, unless the row has
 * one. Only a plain word archives a case that has a date ahead, as that date would then remind of nothing. A limitation
 * date does not count: it outlives most cases.
 */
export const readStatus = ({ result, cell, fit }, today) => {
  const written = cell('status');
  const said = fold(written.slice(0, LONGEST));
  const isOver = CLOSED.test(said) && !STILL_RUNNING.test(said);
  if (!said) return { status: '' };
  if (isCalledOff(said) && result.hearings.some(({ state }) => state)) return { status: 'active' };
  if (PLAINLY.test(said)) return { status: isOver ? 'archived' : 'active' };
  if (isOver && [...result.hearings, ...result.deadlines].some(({ date, state, critical }) => date >= today && !state && !critical)) {
    result.noteLines.push(labelledLine('status', t`Status`, written));
    result.remarks.push(t`The case has a date ahead, so it is read as active, and ${{ text: quoted(written) }} goes into its note.`);
    return { status: 'active' };
  }
  const status = isOver ? 'archived' : 'active';
  if (status === 'active' && !cell('stage')) {
    result.remarks.push(t`${{ text: quoted(written) }} is read as active, and becomes the case’s stage.`);
    return { status, stage: fit('case', 'stage', written) };
  }
  result.noteLines.push(labelledLine('status', t`Status`, written));
  result.remarks.push(
    isOver
      ? t`${{ text: quoted(written) }} is read as archived, and goes into the case’s note.`
      : t`${{ text: quoted(written) }} is read as active, and goes into the case’s note.`
  );
  return { status };
};
