import { t } from '@lingui/core/macro';
import Facts from '../../components/Facts';
import Screen from '../../components/layout/Screen';
import Section, { Sections } from '../../components/layout/Section';
import Notice from '../../components/Notice';
import Loaded from '../../components/records/Loaded';
import { useRecord } from '../../state/core/records';
import LedgerSection from '../Accounts/LedgerSection';
import ArchiveButton from '../Archive/ArchiveButton';
import AttachmentsSection from '../Attachments/AttachmentsSection';
import ContactsSection from '../Contacts/ContactsSection';
import DeadlinesSection from '../Deadlines/DeadlinesSection';
import TodosSection from '../Deadlines/TodosSection';
import HearingsSection from '../Hearings/HearingsSection';
import MeetingsSection from '../Meetings/MeetingsSection';
import NotesSection from '../Notes/NotesSection';
import CaseActions from './CaseActions';
import Standing, { readStandingAhead } from './Standing';
import Timeline from './Timeline';

// The band has room for about this much on a small phone.
const TITLE_IN_BAND = 34;

const factsOf = ({ title, number, reference, court, judge, ourSide, opposingParty, stage }) => ({
  [t`Title`]: title.length > TITLE_IN_BAND && title,
  [t`Case number`]: number,
  [t`Our reference`]: reference,
  [t`Court`]: court,
  [t`Judge`]: judge,
  [t`Our side`]: ourSide,
  [t`Opposing party`]: opposingParty,
  [t`Stage`]: stage,
});

const CaseDetail = ({ route }) => (
  <Loaded record={useRecord(route.params.id)}>
    {(legalCase) => (
      <Screen title={legalCase.title} actions={<CaseActions legalCase={legalCase} />}>
        {legalCase.status === 'archived' && (
          <Notice message={t`This case is archived. Only its notes and ledger can change.`}>
            <ArchiveButton legalCase={legalCase} />
          </Notice>
        )}
        <Standing legalCase={legalCase} />
        <Facts facts={factsOf(legalCase)} />
        <Sections>
          <HearingsSection legalCase={legalCase} />
          <MeetingsSection legalCase={legalCase} />
          <DeadlinesSection legalCase={legalCase} />
          <TodosSection legalCase={legalCase} />
          <NotesSection parent={legalCase} />
          <AttachmentsSection parent={legalCase} canAttach={legalCase.status === 'active'} />
          <ContactsSection legalCase={legalCase} />
          <LedgerSection legalCase={legalCase} />
        </Sections>
        <Section label={t`Timeline`} startsOpen={false}>
          <Timeline legalCase={legalCase} />
        </Section>
      </Screen>
    )}
  </Loaded>
);

CaseDetail.readAhead = ({ id }, today) => {
  useRecord.readAhead(id);
  readStandingAhead(id, today);
};

export default CaseDetail;
