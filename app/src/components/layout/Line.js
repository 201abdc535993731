import { useContext } from 'react';
import styled from 'styled-components/native';
import { useLargeText } from '../../state/ui/useLargeText';
import Touchable from '../controls/Touchable';
import Text from '../Text';
import { OpenBeside } from './Card';
import Stack from './Stack';

/** The ground that several Lines share: tinted in its `tone`, or else outlined. */
export const Lines = styled.View`
  border-radius: 16px;
  overflow: hidden;
  ${({ theme, tone }) => (tone ? `background-color: ${theme.colors[`${tone}Tint`]};` : `border: 1px solid ${theme.colors.line};`)}
`;

/**
 * Half a Row's height, for what must leave room for more. A `word` over `when` leads it, in `ink`; `trailing` may hold a control.
 * Its texts are cut short unless it `wraps`.
 */
const Line = ({ word, when, title, detail, trailing, tone, ink = tone, wraps, opens, ...presses }) => {
  const largeText = useLargeText();
  const isOpen = useContext(OpenBeside) === opens;
  const lines = wraps ? undefined : largeText ? 2 : 1;
  return (
    <Whole $isOpen={isOpen} aria-current={isOpen || undefined}>
      <Main $stacked={largeText} $last={!trailing} {...presses}>
        <Lead row={largeText} gap={largeText ? 6 : 1}>
          <Text variant="caption" tone={ink}>
            {word}
          </Text>
          {Boolean(when) && (
            <Text variant="caption" tone={tone ?? 'muted'}>
              {when}
            </Text>
          )}
        </Lead>
        <Stack fill={!largeText} gap={0}>
          <Text variant="label" tone={tone} numberOfLines={lines}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="detail" tone={tone ?? 'muted'} numberOfLines={lines}>
              {detail}
            </Text>
          )}
        </Stack>
      </Main>
      {trailing}
    </Whole>
  );
};

const Whole = styled.View`
  flex-direction: row;
  align-items: center;
  background-color: ${({ theme, $isOpen }) => ($isOpen ? theme.colors.accentTint : 'transparent')};
`;

const Main = styled(Touchable)`
  flex: 1;
  ${({ $stacked }) => ($stacked ? '' : 'flex-direction: row; align-items: center; gap: 4px;')}
  padding: 4px ${({ $last }) => ($last ? 12 : 0)}px 4px 12px;
`;

const Lead = styled(Stack)`
  min-width: 70px;
`;

export default Line;
