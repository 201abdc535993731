import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import SearchPopup from '../../components/controls/SearchPopup';
import Toggle from '../../components/controls/Toggle';
import Row from '../../components/layout/Row';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useImport, useZones } from '../../state/transfer';
import Changes from './Changes';
import { CharsetRow } from './ChoiceRow';
import { describeCounts } from './counts';
import ImportFlow, { Summary } from './ImportFlow';
import Messages from './Messages';
import Proposals from './Proposals';

const invitation = () => ({
  title: t`Bring in your calendar`,
  message: t`Choose an .ics file from Outlook, Google Calendar or Apple Calendar. An event that names a case is proposed for it, so import your cases first. The rest become private entries. You see a preview first.`,
});

const spoken = (zone) => zone.replace(/_/g, ' ');

/** The options of a SearchPopup, as a hook. Until something is typed, they are those that `hint` points to. */
const zoneOptions = (hint) =>
  function useZoneOptions(search) {
    return useZones(search, hint)?.map(({ name, title, cities }) => ({ key: name, value: name, title, detail: cities }));
  };

const ZoneRow = ({ question, hint, onChange, ...row }) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row icon="earth" {...row} onPress={() => setOpen(true)} />
      {isOpen && (
        <SearchPopup
          title={question}
          searchName={t`Search by city or country`}
          useOptions={zoneOptions(hint)}
          none={t`Type the name of a large city in that zone.`}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const Outcome = ({ plan }) => {
  const { hearing, deadline } = plan.past;
  const { existing, cancelled } = plan;
  const counts = describeCounts({ hearing, deadline });
  return (
    <Summary plan={plan}>
      {existing > 0 && <Text tone="muted">{plural(existing, { one: '# is already in the planner.', other: '# are already in the planner.' })}</Text>}
      {cancelled > 0 && (
        <Text tone="muted">{plural(cancelled, { one: '# cancelled date is not imported.', other: '# cancelled dates are not imported.' })}</Text>
      )}
      {Boolean(hearing || deadline) && (
        <Notice
          tone="warning"
          message={
            (hearing ?? 0) + (deadline ?? 0) > 1
              ? t`Already past: ${counts}. The planner will ask what became of them.`
              : t`Already past: ${counts}. The planner will ask what became of it.`
          }
        />
      )}
    </Summary>
  );
};

const Preview = ({ flow: { preview, choices, choose } }) => {
  const { plan, charset, unknownZones } = preview;
  const { timeZone, zoneAnswers = {}, fromToday, answers, ticks } = choices;
  const answerAll = (more) => choose({ answers: { ...answers, ...more } });
  return (
    <>
      {charset && <CharsetRow charset={charset} onChange={(chosen) => choose({ charset: chosen })} />}
      <ZoneRow
        title={t`Time zone`}
        subtitle={spoken(timeZone)}
        detail={t`Times are imported as the clocks there show them.`}
        question={t`Show times as they are in`}
        hint={timeZone}
        onChange={(zone) => choose({ timeZone: zone })}
      />
      {!plan && (
        <Notice tone="warning" message={t`The file names a time zone without saying what it is. Press each one below, and choose where it is.`} />
      )}
      {unknownZones.map((name) => (
        <ZoneRow
          key={name}
          tone={zoneAnswers[name] ? undefined : 'warning'}
          title={name}
          subtitle={zoneAnswers[name] ? t`Read as ${{ zone: spoken(zoneAnswers[name]) }}` : t`Which zone is this?`}
          question={t`Which zone is “${name}”?`}
          hint={name}
          onChange={(zone) => choose({ zoneAnswers: { ...zoneAnswers, [name]: zone } })}
        />
      ))}
      {plan && (
        <>
          <Outcome plan={plan} />
          {(fromToday || Object.keys(plan.past).length > 0 || plan.problems.length > 0) && (
            <Toggle label={t`Leave out what is past`} value={fromToday} onChange={(value) => choose({ fromToday: value })} />
          )}
          <Proposals proposals={plan.proposals} onAnswers={answerAll}>
            <Changes
              changes={plan.changes}
              ticks={ticks}
              onChange={(chosen) => choose({ ticks: chosen })}
              onAnswer={(index, answer) => answerAll({ [index]: answer })}
            />
            <Messages label={t`Left out`} tone="danger" messages={plan.problems} />
            <Messages label={t`Good to know`} messages={plan.remarks} />
          </Proposals>
        </>
      )}
    </>
  );
};

const ImportCalendar = () => {
  const flow = useImport('calendar');
  return (
    <ImportFlow title={t`Import calendar`} icon="calendar-import" invitation={invitation()} leftOutLabel={t`Left out`} flow={flow}>
      <Preview flow={flow} />
    </ImportFlow>
  );
};

export default ImportCalendar;
