import styled from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import Text from '../../components/Text';

/** One line of where a case stands: what it is `about`, over the answer. The children are its controls. */
const Answer = ({ about, answer, detail, tone, tinted, onPress, onPressIn, children }) => {
  const Words = onPress ? PressableWords : StillWords;
  return (
    <Whole $tint={tinted && tone}>
      <Words onPress={onPress} onPressIn={onPressIn}>
        <Text variant="detail" tone={tinted ? tone : 'muted'} numberOfLines={2}>
          {about}
        </Text>
        <Text variant="strong" tone={tone} numberOfLines={3}>
          {answer}
          {Boolean(detail) && <Text tone={tinted ? tone : 'muted'}> · {detail}</Text>}
        </Text>
      </Words>
      {children && <Controls>{children}</Controls>}
    </Whole>
  );
};

const Whole = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  background-color: ${({ theme, $tint }) => theme.colors[`${$tint}Tint`] ?? theme.colors.card};
`;

const words = ({ theme }) => `
  flex: 1 1 ${140 * theme.textScale}px;
  gap: 1px;
  padding: 9px 14px;
`;

const PressableWords = styled(Touchable)`
  ${words}
`;

const StillWords = styled.View`
  ${words}
`;

const Controls = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  max-width: 100%;
  gap: 4px;
  padding: 4px 10px 4px 4px;
`;

export default Answer;
