import { t } from '@lingui/core/macro';
import Section from '../../components/layout/Section';
import Notice from '../../components/Notice';
import ChildSection from '../../components/records/ChildSection';
import { wordsFor } from '../../rules/words/fieldWords';
import { withLabel } from '../../rules/words/phrases';
import { useGo } from '../../state/core/navigation';
import { useCaseNotePreviews, useNotePreviews } from '../../state/notes';
import NoteRow from './NoteRow';

const describeLeftOver = ({ leftOver }) =>
  [t`Written on another device while this changed kind:`, ...leftOver.map(([field, text]) => withLabel(wordsFor('hearing', field).label, text))].join(
    '\n'
  );

const NotesSection = ({ parent }) => {
  const go = useGo();
  return (
    <>
      {parent.leftOver && <Notice message={describeLeftOver(parent)} />}
      {parent.details && parent.entity !== 'personalEntry' && (
        <Section label={t`Details`}>
          <NoteRow note={{ id: parent.id, text: parent.details, createdAt: parent.createdAt, offSheet: true }} form="DetailsForm" />
        </Section>
      )}
      <ChildSection
        label={t`Notes`}
        parentId={parent.id}
        entity="note"
        usePage={parent.entity === 'case' ? useCaseNotePreviews : useNotePreviews}
        add={{ name: t`Add note`, onPress: () => go.open('NoteForm', { parentId: parent.id, parentType: parent.entity }) }}
        renderRow={(note) => <NoteRow note={note} />}
      />
    </>
  );
};

export default NotesSection;
