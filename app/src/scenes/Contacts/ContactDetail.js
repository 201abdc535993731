import { t } from '@lingui/core/macro';
import Facts from '../../components/Facts';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import CaseLink from '../../components/records/CaseLink';
import CoverLink, { useCoverWords } from '../../components/records/CoverLink';
import DeleteButton from '../../components/records/DeleteButton';
import EditButton from '../../components/records/EditButton';
import Loaded from '../../components/records/Loaded';
import { readRecordAhead, useRecord } from '../../state/core/records';
import LinkDeviceContact from '../Device/LinkDeviceContact';
import NotesIfAny from '../Notes/NotesIfAny';
import { useMerge } from '../Slips/useMerge';
import ContactPicker from './ContactPicker';
import LinkedCases from './LinkedCases';
import ReachButtons from './ReachButtons';

const Contact = ({ contact }) => {
  const merge = useMerge(contact.id, ContactPicker);
  const warnings = [
    useCoverWords(contact),
    contact.caseIds.length > 0 && t`It leaves every case that it is linked to, archived ones too. It can be brought back for 90 days.`,
  ];
  return (
    <Screen title={t`Contact`} actions={<EditButton form="ContactForm" record={contact} />}>
      <Row tone="accent" icon="account-outline" title={contact.name} subtitle={contact.role} trailing={<ReachButtons contact={contact} />} />
      <Facts facts={{ [t`Phone`]: contact.phone, [t`E-mail`]: contact.email, [t`Address`]: contact.address }} />
      <CoverLink contact={contact} />
      <Section label={t`Cases`}>
        <LinkedCases caseIds={contact.caseIds} renderRow={(legalCase) => <CaseLink legalCase={legalCase} />} />
      </Section>
      <NotesIfAny parent={contact} />
      <LinkDeviceContact contact={contact} />
      {merge.button}
      {merge.picker}
      <DeleteButton record={contact} warning={warnings.filter(Boolean).join('\n\n')} />
    </Screen>
  );
};

const ContactDetail = ({ route }) => <Loaded record={useRecord(route.params.id)}>{(contact) => <Contact contact={contact} />}</Loaded>;

ContactDetail.readAhead = readRecordAhead;

export default ContactDetail;
