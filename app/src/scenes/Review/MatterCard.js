import styled from 'styled-components/native';
import Row from '../../components/layout/Row';
import { KINDS } from '../../components/records/kinds';
import { describeEntity } from '../../rules/entities';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';

/** Names the record that a matter is about, and opens it. Of one that this device lacks, only the `entity` is known. */
const MatterCard = ({ record, entity = record.entity, related, children }) => {
  const formats = useFormats();
  const go = useGo();
  const { icon = 'cog-outline', screen } = KINDS[entity] ?? {};
  const { name, dateField } = describeEntity(entity);
  const footer = <Body>{children}</Body>;
  if (!record) return <Row icon={icon} title={name()} footer={footer} />;

  const parent = related[record.caseId ?? record.parentId];
  const above = [parent, related[parent?.caseId]].filter(Boolean).map(titleOf);
  const dateIsSure = record.date && !record.dispute && !record.conflicts?.[dateField ?? 'date'];
  return (
    <Row
      icon={icon}
      title={titleOf(record)}
      subtitle={joinParts(...above)}
      detail={joinParts(titleOf(record) !== name() && name(), dateIsSure && formats.moment(record))}
      onPress={screen && !record.deletedAt ? () => go.open(screen, { id: record.id }) : undefined}
      footer={footer}
    />
  );
};

const Body = styled.View`
  width: 100%;
  gap: 14px;
`;

export default MatterCard;
