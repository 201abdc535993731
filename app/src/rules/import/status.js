// Whether a list's status means that a case is over.
import { t } from '@lingui/core/macro';
import { fold, wordsOf } from '../words/text';
import { monthNamed } from './dates';
import { labelledLine } from './noteLines';
import { quoted } from './values';

const anyOf = (words) => words.trim().replace(/\s+/g, '|');

const PLAIN = anyOf(`active open archived closed aktiv offen laufend archiviert abgelegt geschlossen actif ouverte? en.cours archivee? clos
  attiv[oa] apert[oa] in.corso archiviat[oa] chius[oa] activ[oa] abiert[oa] en.curso archivad[oa] cerrad[oa]`);
const PLAINLY = new RegExp(`^(${PLAIN})$`);
const OVER = anyOf(`archived? closed inactive disposed concluded completed? finished finali[sz]ed settled dismissed withdrawn discontinued
  decided resolved terminated won lost clos cloturee? classee? terminee? archivee? erledigt abgeschlossen abgelegt beendet archiviert
  geschlossen cerrad[oa] archivad[oa] chius[oa] archiviat[oa]`);
// These only say how or when it ended. Any other word, as in "Completed discovery" or "Won, costs to follow", may mean that it has not.
const HOW = anyOf(`case matter file on at in by of off out with without for as after and le sans par am durch el por il \\d+(st|nd|rd|th)?
  prejudice default client consent court want prosecution paid full no further action suite vergleich urteil`);
const [ENDS, QUALIFIES] = [OVER, HOW].map((words) => new RegExp(`^(${words})$`));
const STARTS_OVER = new RegExp(`^(case |matter |file )?(${OVER})\\b`);
// These are said of the file itself, so what follows is a remark.
const PUT_AWAY = /^(closed|archived|disposed)( by | ?[^\w ])(?!.*(appeal|pending|await|open))/;
const CALLED_OFF = /^(hearing )?(vacated|cancell?ed|off calendar|annulee?|aufgehoben|abgesagt|annullat[oa]|(anul|cancel)ad[oa]|sin efecto)( by .*)?$/;

const LONGEST = 200;

const saysItIsOver = (said) =>
  PUT_AWAY.test(said) || (STARTS_OVER.test(said) && wordsOf(said).every((word) => ENDS.test(word) || QUALIFIES.test(word) || monthNamed(word)));

export const isCalledOff = (written) => CALLED_OFF.test(fold(written.slice(0, LONGEST)));

/**
 * { status, stage }, once the row's dates are read. What a running case's status says beyond that is its stage, unless the row has
 * one. Only a plain word archives a case that has a date ahead, as that date would then remind of nothing. A limitation
 * date does not count: it outlives most cases.
 */
export const readStatus = ({ result, cell, fit }, today) => {
  const written = cell('status');
  const said = fold(written.slice(0, LONGEST));
  const isOfTask = cell('deadlineText') && /^(completed?|finished)$/.test(said);
  const isOver = saysItIsOver(said) && !isOfTask;
  if (!said) return { status: '' };
  if (isCalledOff(said) && result.hearings.some(({ state }) => state)) return { status: 'active' };
  if (PLAINLY.test(said)) return { status: isOver ? 'archived' : 'active' };
  if (isOver && [...result.hearings, ...result.deadlines].some(({ date, state, critical }) => date >= today && !state && !critical)) {
    result.noteLines.push(labelledLine('status', t`Status`, written));
    result.remarks.push(t`The case has a date ahead, so it is read as active, and ${{ text: quoted(written) }} goes into its note.`);
    return { status: 'active' };
  }
  const status = isOver ? 'archived' : 'active';
  if (status === 'active' && !cell('stage') && !isOfTask) {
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
