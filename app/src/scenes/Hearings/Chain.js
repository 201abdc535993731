import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import Stack from '../../components/layout/Stack';
import ItemFlags from '../../components/records/ItemFlags';
import Text from '../../components/Text';
import { isUndated, isWithdrawn, reasonOf, nameOfFate } from '../../rules/hearings';
import { describeSitting } from '../../rules/hearings/storyWords';
import { isCalledOff } from '../../rules/items';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';

const ICONS = { scheduled: 'gavel', held: 'check', postponed: 'arrow-down', cancelled: 'close', withdrawn: 'undo' };

/** One date of a chain, with what became of it. The `current` one is the hearing on show, and leads nowhere. */
const ChainStep = ({ hearing, current }) => {
  const go = useGo();
  const formats = useFormats();
  const struck = isCalledOff(hearing);
  const Step = current ? CurrentStep : OtherStep;
  return (
    <Step onPress={() => go.open('HearingDetail', { id: hearing.id })}>
      <Mark>
        <Icon name={isUndated(hearing) || hearing.dispute ? 'help' : ICONS[hearing.state]} size={18} tone={struck ? 'muted' : 'accent'} />
      </Mark>
      <Stack fill gap={2}>
        <Text variant="label" tone={struck ? 'muted' : 'text'} struck={struck}>
          {describeSitting(hearing, formats)}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={3}>
          {hearing.dispute
            ? t`Devices disagree`
            : joinParts(nameOfFate(hearing), isUndated(hearing) && t`no date yet`, reasonOf(hearing), hearing.outcome)}
        </Text>
        {!current && <ItemFlags item={hearing} />}
      </Stack>
    </Step>
  );
};

/** Dates of one chain, earliest first, on one card. The children follow them. */
const Chain = ({ hearings, currentId, children }) => {
  const go = useGo();
  const earlierId = hearings.find((hearing) => !isWithdrawn(hearing))?.previousId;
  return (
    <Card>
      {Boolean(earlierId) && <Button compact kind="plain" label={t`Earlier dates`} onPress={() => go.open('HearingDetail', { id: earlierId })} />}
      {hearings.map((hearing) => (
        <ChainStep key={hearing.id} hearing={hearing} current={hearing.id === currentId} />
      ))}
      {children}
    </Card>
  );
};

const Card = styled.View`
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const step = `
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 11px 14px 11px 4px;
  border-radius: 16px;
`;

const OtherStep = styled(Touchable)`
  ${step}
`;

const CurrentStep = styled.View`
  ${step}
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

const Mark = styled.View`
  width: 70px;
  max-width: 20%;
  align-items: center;
`;

export default Chain;
