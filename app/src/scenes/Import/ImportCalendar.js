import { useState } from 'react';
import SearchPopup from '../../components/controls/SearchPopup';
import Toggle from '../../components/controls/Toggle';
import Row from '../../components/layout/Row';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { plural } from '../../rules/words/text';
import { useImport, useZones } from '../../state/transfer';
import Changes from './Changes';
import { CharsetRow } from './ChoiceRow';
import { describeCounts } from './counts';
import ImportFlow, { Summary } from './ImportFlow';
import Messages from './Messages';
import Proposals from './Proposals';

const INVITATION = {
  title: 'Bring in your calendar',
  message:
    'Choose an .ics file from Outlook, Google Calendar or Apple Calendar. An event that names a case is proposed for it, so import your cases first. The rest become private entries. You see a preview first.',
};
const LEFT_OUT = 'Left out';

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
          searchName="Search by city or country"
          useOptions={zoneOptions(hint)}
          none="Type the name of a large city in that zone."
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const Outcome = ({ plan }) => {
  const { hearing, deadline } = plan.past;
  return (
    <Summary plan={plan}>
      {plan.existing > 0 && <Text tone="muted">{plural(plan.existing, 'is', 'are')} already in the planner.</Text>}
      {plan.cancelled > 0 && <Text tone="muted">{plural(plan.cancelled, 'cancelled date is', 'cancelled dates are')} not imported.</Text>}
      {Boolean(hearing || deadline) && (
        <Notice
          tone="warning"
          message={`Already past: ${describeCounts({ hearing, deadline })}. The planner will ask what became of ${
            (hearing ?? 0) + (deadline ?? 0) > 1 ? 'them' : 'it'
          }.`}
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
        title="Time zone"
        subtitle={spoken(timeZone)}
        detail="Times are imported as the clocks there show them."
        question="Show times as they are in"
        hint={timeZone}
        onChange={(zone) => choose({ timeZone: zone })}
      />
      {!plan && (
        <Notice tone="warning" message="The file names a time zone without saying what it is. Press each one below, and choose where it is." />
      )}
      {unknownZones.map((name) => (
        <ZoneRow
          key={name}
          tone={zoneAnswers[name] ? undefined : 'warning'}
          title={name}
          subtitle={zoneAnswers[name] ? `Read as ${spoken(zoneAnswers[name])}` : 'Which zone is this?'}
          question={`Which zone is “${name}”?`}
          hint={name}
          onChange={(zone) => choose({ zoneAnswers: { ...zoneAnswers, [name]: zone } })}
        />
      ))}
      {plan && (
        <>
          <Outcome plan={plan} />
          {(fromToday || Object.keys(plan.past).length > 0 || plan.problems.length > 0) && (
            <Toggle label="Leave out what is past" value={fromToday} onChange={(value) => choose({ fromToday: value })} />
          )}
          <Proposals proposals={plan.proposals} onAnswers={answerAll}>
            <Changes
              changes={plan.changes}
              ticks={ticks}
              onChange={(chosen) => choose({ ticks: chosen })}
              onAnswer={(index, answer) => answerAll({ [index]: answer })}
            />
            <Messages label={LEFT_OUT} tone="danger" messages={plan.problems} />
            <Messages label="Good to know" messages={plan.remarks} />
          </Proposals>
        </>
      )}
    </>
  );
};

const ImportCalendar = () => {
  const flow = useImport('calendar');
  return (
    <ImportFlow title="Import calendar" icon="calendar-import" invitation={INVITATION} leftOutLabel={LEFT_OUT} flow={flow}>
      <Preview flow={flow} />
    </ImportFlow>
  );
};

export default ImportCalendar;
