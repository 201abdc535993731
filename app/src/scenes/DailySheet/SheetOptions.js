import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import Toggle from '../../components/controls/Toggle';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { PAPERS } from '../../rules/sheet/paper';
import { useGo } from '../../state/core/navigation';

const SIZES = Object.keys(PAPERS).map((paper) => ({ value: paper, label: paper }));

const SheetOptions = ({ options, change }) => {
  const go = useGo();
  return (
    <Stack gap={4}>
      <Spread row>
        <Choices name="Paper" options={SIZES} value={options.paper} onChange={(paper) => change({ paper })} />
        <Notes>
          <Toggle label="Notes" value={options.withNotes} onChange={(withNotes) => change({ withNotes })} />
        </Notes>
        <Button compact kind="plain" label="Recipients" onPress={() => go.open('SheetRecipients')} />
      </Spread>
      {options.recipients.length > 0 && (
        <Text variant="detail" tone="muted" numberOfLines={2}>
          E-mail goes to {options.recipients.join(', ')}
        </Text>
      )}
    </Stack>
  );
};

const Spread = styled(Stack)`
  justify-content: space-between;
  column-gap: 0px;
`;

const Notes = styled.View`
  min-width: ${({ theme }) => 56 + 46 * theme.textScale}px;
`;

export default SheetOptions;
