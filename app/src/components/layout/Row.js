import styled from 'styled-components/native';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import Card from './Card';
import { useIsWideList } from './ListBesideDetail';
import Stack from './Stack';

/**
 * The card that lists are made of. `lead` (a DateBlock or TimeBlock) or `icon` is at its left; `subtitle`, `detail` and the
 * children are under the title. `trailing` and `footer` lie outside the pressable part, so they may hold controls.
 * `tone` is 'danger', 'warning' or 'muted'; without one, `ink` colours the subtitle.
 * `opens` is the id of the record, or the name of the route, that a press opens. A `terse` row cuts each text to one line.
 * In a list that has a tablet's whole width, one without a lead sets its texts in columns.
 */
const Row = ({
  lead,
  icon,
  title,
  subtitle,
  detail,
  children,
  trailing,
  footer,
  tone,
  ink = 'accent',
  struck,
  onPress,
  onPressIn,
  opens,
  name,
  terse,
}) => {
  const across = useIsWideList() && !lead && !icon;
  const column = across && COLUMN;
  const Main = onPress ? PressableMain : StillMain;
  return (
    <Card tone={tone} opens={opens}>
      <Line>
        <Main onPress={onPress} onPressIn={onPressIn} aria-label={name} $led={Boolean(lead)}>
          {lead}
          {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
          <Stack fill row={across} gap={2}>
            <Text variant="strong" tone={tone} struck={struck} numberOfLines={terse ? 1 : 3} style={column}>
              {title}
            </Text>
            {Boolean(subtitle || (across && detail && !children)) && (
              <Text variant="detail" tone={tone ?? ink} numberOfLines={terse ? 1 : 2} style={column}>
                {subtitle}
              </Text>
            )}
            {Boolean(detail) && (
              <Text variant="detail" tone="muted" numberOfLines={terse ? 1 : 3} style={column}>
                {detail}
              </Text>
            )}
            {across && children ? <Stack style={COLUMN}>{children}</Stack> : children}
          </Stack>
        </Main>
        {trailing && <Trailing $across={across}>{trailing}</Trailing>}
      </Line>
      {footer && <Footer row>{footer}</Footer>}
    </Card>
  );
};

const COLUMN = { width: '32%' };

const Line = styled.View`
  flex-direction: row;
  align-items: center;
`;

const main = ({ $led }) => `
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${$led ? 4 : 12}px;
  padding: ${$led ? '9px 14px 9px 4px' : '13px 14px'};
  border-radius: 16px;
`;

const PressableMain = styled(Touchable)`
  ${main}
`;

const StillMain = styled.View`
  ${main}
`;

const Trailing = styled.View`
  max-width: 45%;
  ${({ $across }) => ($across ? 'min-width: 100px; align-items: flex-end;' : '')}
  padding-right: 8px;
`;

const Footer = styled(Stack)`
  padding: 0 14px 12px;
`;

export default Row;
