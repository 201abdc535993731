import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import DateBlock from '../../components/records/DateBlock';
import ItemFlags from '../../components/records/ItemFlags';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { isUndated } from '../../rules/hearings';
import { joinParts, plural } from '../../rules/words/text';
import { useArchive, useStillOpen } from '../../state/archive';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';

const IF_LEFT_OPEN = 'What stays open is greyed in the agenda and leaves your device’s calendar. An open deadline still goes overdue.';

const ArchiveCase = ({ route }) => {
  const { caseId } = route.params;
  const go = useGo();
  const formats = useFormats();
  const archive = useArchive();
  const items = useStillOpen(caseId);
  // By id, so that an item that sync brings after the choice is not closed unseen.
  const [chosen, setChosen] = useState([]);
  const toClose = items?.filter(({ id }) => chosen.includes(id)) ?? [];

  const renderItem = (item) => {
    const { label, title } = describeEntity(item.entity);
    const closing = chosen.includes(item.id);
    const fate = 'done' in item ? 'Will be marked done' : 'Will be cancelled';
    const choose = (close) => setChosen(close ? [...chosen, item.id] : chosen.filter((id) => id !== item.id));
    return (
      <Row
        lead={<DateBlock date={item.date} struck={closing} />}
        title={title(item)}
        subtitle={joinParts(upperFirst(label), isUndated(item) ? 'waiting for a date' : item.time && formats.time(item.time))}
        detail={closing ? fate : 'Stays open'}
        trailing={<Toggle role="checkbox" name={`Close ${title(item)}, ${formats.moment(item)}`} value={closing} onChange={choose} />}>
        <ItemFlags item={item} />
      </Row>
    );
  };

  const render = (legalCase) => {
    const finish = () => archive(legalCase, { toClose, leave: go.back });
    const header = (
      <>
        <Text variant="heading">{legalCase.title}</Text>
        {items?.length > 0 && (
          <>
            <Notice tone="warning" message={`${plural(items.length, 'item is', 'items are')} still open. ${IF_LEFT_OPEN}`} />
            <Toggle
              role="checkbox"
              label="Close them all"
              value={toClose.length === items.length}
              onChange={(all) => setChosen(all ? items.map(({ id }) => id) : [])}
            />
          </>
        )}
      </>
    );
    return (
      <Screen title="Archive case" scroll={false} footer={<Button kind="primary" label="Archive" disabled={!items} onPress={finish} />}>
        <List
          data={items}
          header={header}
          renderRow={renderItem}
          empty={<Empty icon="archive-outline" title="Nothing is left open" message="Once it is archived, only its notes and ledger can change." />}
        />
      </Screen>
    );
  };

  return <Loaded record={useRecord(caseId)}>{render}</Loaded>;
};

export default ArchiveCase;
