import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import MomentInput from '../../components/controls/MomentInput';
import Stack from '../../components/layout/Stack';
import { isDate, useAgendaPlace } from '../../state/agenda';
import { useToday } from '../../state/core/today';

/** Turns the Agenda's pages. On the band it takes one line; off it, the date has a line of its own. */
const DateBar = ({ onBand, onTurn }) => {
  const today = useToday();
  const { date, view, goTo } = useAgendaPlace();
  // A date that is being typed passes through values that are no date. They last only while the page stays where it is.
  const [unfinished, setUnfinished] = useState(null);
  if (unfinished && unfinished.on !== date) setUnfinished(null);

  const choose = (typed) => {
    setUnfinished(isDate(typed) ? null : { typed, on: date });
    goTo(typed, 'day');
  };
  const goToToday = () => {
    setUnfinished(null);
    goTo(today);
  };

  const tone = onBand ? 'onBand' : 'accent';
  const input = <MomentInput mode="date" name="Go to date" value={unfinished?.typed ?? date} onChange={choose} />;
  const todayButton = <Button compact kind={onBand ? 'onBand' : 'secondary'} label="Today" onPress={goToToday} />;
  return (
    <Stack>
      {!onBand && input}
      <Line>
        <IconButton icon="chevron-left" name={`Previous ${view}`} tone={tone} onPress={() => onTurn(-1)} />
        <Stack fill>{onBand ? input : todayButton}</Stack>
        <IconButton icon="chevron-right" name={`Next ${view}`} tone={tone} onPress={() => onTurn(1)} />
        {onBand && todayButton}
      </Line>
    </Stack>
  );
};

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  margin-left: -10px;
`;

export default DateBar;
