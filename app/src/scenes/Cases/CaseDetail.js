import Button from '../../components/controls/Button';
import Facts from '../../components/Facts';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import DeleteButton from '../../components/records/DeleteButton';
import EditButton from '../../components/records/EditButton';
import Loaded from '../../components/records/Loaded';
import { useClientContact } from '../../state/clients';
import { useGo } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';
import { useOfferToTell } from '../../state/invitations';
import LedgerSection from '../Accounts/LedgerSection';
import ArchiveButton from '../Archive/ArchiveButton';
import ContactsSection from '../Contacts/ContactsSection';
import DeadlinesSection from '../Deadlines/DeadlinesSection';
import TodosSection from '../Deadlines/TodosSection';
import HearingsSection from '../Hearings/HearingsSection';
import MeetingsSection from '../Meetings/MeetingsSection';
import NotesSection from '../Notes/NotesSection';
import NextItem from './NextItem';
import Timeline from './Timeline';

// The band has room for about this much on a small phone.
const TITLE_IN_BAND = 36;

const factsOf = ({ title, number, court, judge, client, opposingParty }, clientContact) => ({
  Title: title.length > TITLE_IN_BAND && title,
  'Case number': number,
  Court: court,
  Judge: judge,
  Client: client ?? clientContact?.name,
  'Client’s contact': client && clientContact?.name !== client && clientContact?.name,
  'Opposing party': opposingParty,
});

const CaseDetail = ({ route }) => {
  const go = useGo();
  const offerToTell = useOfferToTell();
  const clientContact = useClientContact(route.params.id);
  return (
    <Loaded record={useRecord(route.params.id)}>
      {(legalCase) => (
        <Screen title={legalCase.title} actions={legalCase.status === 'active' && <EditButton form="CaseForm" record={legalCase} />}>
          {legalCase.status === 'active' ? (
            <NextItem caseId={legalCase.id} />
          ) : (
            <Notice message="This case is archived. Only its notes and ledger can change." />
          )}
          <Facts facts={factsOf(legalCase, clientContact)} />
          <HearingsSection legalCase={legalCase} />
          <MeetingsSection legalCase={legalCase} />
          <DeadlinesSection legalCase={legalCase} />
          <TodosSection legalCase={legalCase} />
          <NotesSection parent={legalCase} />
          <ContactsSection legalCase={legalCase} />
          <LedgerSection legalCase={legalCase} />
          <Section label="Timeline" startsOpen={false}>
            <Timeline legalCase={legalCase} />
          </Section>
          <Stack>
            <Button icon="file-document-outline" label="Case history" onPress={() => go.open('CaseHistory', { caseId: legalCase.id })} />
            <ArchiveButton legalCase={legalCase} />
            <DeleteButton
              record={legalCase}
              onDeleted={() => offerToTell([legalCase.id])}
              warning="Its hearings, meetings, deadlines, to-dos, notes and ledger go with it; its contacts stay. It can be brought back for 90 days."
            />
          </Stack>
        </Screen>
      )}
    </Loaded>
  );
};

export default CaseDetail;
