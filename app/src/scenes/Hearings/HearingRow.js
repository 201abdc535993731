import styled from 'styled-components/native';
import DateBlock from '../../components/records/DateBlock';
import ItemFlags from '../../components/records/ItemFlags';
import { KINDS } from '../../components/records/kinds';
import Row from '../../components/layout/Row';
import Shortcut from '../../components/controls/Shortcut';
import TimeBlock from '../../components/records/TimeBlock';
import { addMinutes } from '../../rules/calendar/dates';
import { describeEntity } from '../../rules/entities';
import { isCalledOff, reasonOf } from '../../rules/hearings';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useLargeText } from '../../state/ui/useLargeText';
import StateTag from './StateTag';
import { useWhatHappened } from '../../state/useWhatHappened';

const WhatHappened = ({ hearing }) => {
  const askWhatHappened = useWhatHappened();
  return <Tucked icon="clipboard-edit-outline" label={'What\nhappened?'} name="What happened?" onPress={() => askWhatHappened(hearing)} />;
};

/** In a day (`inDay`) it leads with its time and its case; elsewhere with its date and purpose. */
const HearingRow = ({ item, legalCase, time, continues, inDay, overlaps }) => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const largeText = useLargeText();

  const struck = isCalledOff(item);
  const archived = legalCase?.status === 'archived';
  const purpose = describeEntity('hearing').title(item);
  const start = { date: item.date, time: inDay && !continues ? time : item.time };
  const until = start.time && item.durationMin && `until ${formats.time(addMinutes(start, item.durationMin).time)}`;
  const words = inDay
    ? {
        lead: <TimeBlock time={time} icon={KINDS.hearing.icon} otherwise={continues ? 'Continues' : undefined} struck={struck} />,
        title: legalCase?.title ?? purpose,
        subtitle: joinParts(legalCase && purpose, !item.purpose && legalCase?.number, struck ? reasonOf(item) : until),
        detail: !struck && joinParts(item.room, legalCase?.court, item.outcome),
      }
    : {
        lead: <DateBlock date={item.date} struck={struck} />,
        title: purpose,
        subtitle: joinParts(item.time ? formats.time(item.time) : 'No time yet', until, item.room),
        detail: joinParts(reasonOf(item), item.outcome),
      };
  const isDue = item.state === 'scheduled' && item.date <= today && !archived;
  return (
    <Row
      {...words}
      struck={struck}
      tone={struck || archived ? 'muted' : undefined}
      trailing={isDue && !largeText && <WhatHappened hearing={item} />}
      opens={item.id}
      onPress={() => go.open('HearingDetail', { id: item.id })}>
      <ItemFlags item={item} legalCase={inDay ? legalCase : undefined} overlaps={overlaps}>
        {item.state !== 'scheduled' && <StateTag hearing={item} />}
      </ItemFlags>
    </Row>
  );
};

const Tucked = styled(Shortcut)`
  margin-left: -10px;
`;

export default HearingRow;
