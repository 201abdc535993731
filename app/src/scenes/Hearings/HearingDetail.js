import Facts from '../../components/Facts';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import CaseLink from '../../components/records/CaseLink';
import DeleteButton from '../../components/records/DeleteButton';
import EditButton from '../../components/records/EditButton';
import ItemFlags from '../../components/records/ItemFlags';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { isLater, isUndated, reasonOf } from '../../rules/hearings';
import { isCalledOff } from '../../rules/items';
import { plural } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';
import { useChain } from '../../state/hearings';
import HearingDeadlines from '../Deadlines/HearingDeadlines';
import NotesSection from '../Notes/NotesSection';
import Chain from './Chain';
import EarlierNotes from './EarlierNotes';
import NextSteps from './NextSteps';
import TakeBack from './TakeBack';
import TiedDeadlinesPrompt from './TiedDeadlinesPrompt';

const LEAVES_UNDATED = 'The hearing that was postponed to this one will wait for a new date, in Needs attention.';

const Detail = ({ hearing }) => {
  const formats = useFormats();
  const legalCase = useRecord(hearing.caseId);
  const chain = useChain(hearing.id) ?? [];
  const archived = legalCase?.status === 'archived';
  const canChange = legalCase !== undefined && !archived;
  const struck = isCalledOff(hearing);
  const facts = {
    Purpose: hearing.purpose,
    'Court room': hearing.room,
    Judge: legalCase?.judge,
    Duration: hearing.durationMin && plural(hearing.durationMin, 'minute'),
    Reason: reasonOf(hearing),
    Outcome: hearing.outcome,
  };
  return (
    <Screen
      title="Hearing"
      actions={canChange && <EditButton form="HearingForm" record={hearing} />}
      footer={canChange && (hearing.state === 'scheduled' || isUndated(hearing)) && <NextSteps hearing={hearing} />}>
      <Stack gap={4}>
        <Text variant="heading" tone={struck ? 'muted' : 'text'} struck={struck}>
          {formats.longDate(hearing.date)}
        </Text>
        <Text variant="strong" tone={struck ? 'muted' : 'accent'} struck={struck}>
          {hearing.time ? formats.time(hearing.time) : 'No time yet'}
        </Text>
        <ItemFlags withState item={hearing} />
      </Stack>
      {archived && <Notice message="Its case is archived, so only notes can be added." />}
      {canChange && <TiedDeadlinesPrompt hearing={hearing} />}
      <CaseLink legalCase={legalCase} />
      <Facts facts={facts} />
      {chain.length > 1 && (
        <Section label="Postponements">
          <Chain hearings={chain} currentId={hearing.id} />
        </Section>
      )}
      <NotesSection parent={hearing} />
      {chain
        .filter((other) => isLater(hearing, other))
        .reverse()
        .map((earlier) => (
          <EarlierNotes key={earlier.id} hearing={earlier} />
        ))}
      <HearingDeadlines hearing={hearing} legalCase={legalCase} />
      {canChange && (
        <Stack>
          <TakeBack hearing={hearing} />
          {!hearing.postponedToId && <DeleteButton record={hearing} warning={hearing.previousId && LEAVES_UNDATED} />}
        </Stack>
      )}
    </Screen>
  );
};

const HearingDetail = ({ route }) => <Loaded record={useRecord(route.params.id)}>{(hearing) => <Detail hearing={hearing} />}</Loaded>;

export default HearingDetail;
