import styled from 'styled-components/native';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import Card from './Card';
import Stack from './Stack';

/**
 * The card that lists are made of. `lead` (a DateBlock or TimeBlock) or `icon` is at its left; `subtitle`, `detail` and the
 * children are under the title. `trailing` and `footer` lie outside the pressable part, so they may hold controls.
 * `tone` is 'danger', 'warning' or 'muted'; without one, `ink` colours the subtitle.
 * `opens` is the id of the record, or the name of the route, that a press opens.
 */
const Row = ({ lead, icon, title, subtitle, detail, children, trailing, footer, tone, ink = 'accent', struck, onPress, opens, name }) => {
  const Main = onPress ? PressableMain : StillMain;
  return (
    <Card tone={tone} opens={opens}>
      <Line>
        <Main onPress={onPress} aria-label={name} $led={Boolean(lead)}>
          {lead}
          {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
          <Stack fill gap={3}>
            <Text variant="strong" tone={tone} struck={struck} numberOfLines={3}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="detail" tone={tone ?? ink} numberOfLines={2}>
                {subtitle}
              </Text>
            )}
            {Boolean(detail) && (
              <Text variant="detail" tone="muted" numberOfLines={3}>
                {detail}
              </Text>
            )}
            {children}
          </Stack>
        </Main>
        {trailing && <Trailing>{trailing}</Trailing>}
      </Line>
      {footer && <Footer row>{footer}</Footer>}
    </Card>
  );
};

const Line = styled.View`
  flex-direction: row;
  align-items: center;
`;

const main = ({ $led }) => `
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${$led ? 4 : 12}px;
  padding: 13px 14px 13px ${$led ? 4 : 14}px;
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
  padding-right: 8px;
`;

const Footer = styled(Stack)`
  padding: 0 14px 12px;
`;

export default Row;
