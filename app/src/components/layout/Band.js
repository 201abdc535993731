import { t } from '@lingui/core/macro';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useLargeText } from '../../state/ui/useLargeText';
import IconButton from '../controls/IconButton';
import { useScreenFocus } from '../controls/keyboard';
import Text, { typeStyle } from '../Text';

const LONG_TITLE = 18;
const LONG_WORD = 13;
// Of the title's typeface, in ems, on the wide side.
const LETTER_WIDTH = 0.6;

const longestWordIn = (title) => Math.max(...title.split(/[\s-]/).map((word) => word.length));

const usualVariant = (title) => (title.length > LONG_TITLE || longestWordIn(title) > LONG_WORD ? 'heading' : 'title');

const Band = ({ title, actions, children }) => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { top } = useSafeAreaInsets();
  const largeText = useLargeText();
  const isPushed = Boolean(navigation) && navigation.getState().routes[0].key !== route.key;
  const variant = largeText ? 'strong' : usualVariant(title || '');
  const heading = useRef();
  useScreenFocus(heading, navigation, Boolean(title));
  return (
    <Ground $top={top}>
      <TitleLine>
        {isPushed && <Back icon="arrow-left" name={t`Back`} tone="onBand" onPress={() => navigation.goBack()} />}
        <Title $least={largeText ? 140 : 90} $variant={variant} $letters={Math.min(longestWordIn(title || ''), largeText ? 0 : LONG_TITLE)}>
          {Boolean(title) && (
            <Text ref={heading} role="heading" variant={variant} tone="onBand" numberOfLines={2}>
              {title}
            </Text>
          )}
        </Title>
        {actions}
      </TitleLine>
      {children}
    </Ground>
  );
};

const Ground = styled.View`
  padding: ${({ $top }) => $top + 10}px 16px 12px;
  gap: 8px;
`;

const TitleLine = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: flex-end;
  flex-wrap: wrap;
  align-content: center;
  gap: 4px;
  min-height: 44px;
`;

// The actions move to a line of their own sooner than a word of the title is broken.
const Title = styled.View`
  flex: 1 1 ${({ theme, $least, $variant, $letters }) => Math.max($least, $letters * LETTER_WIDTH * typeStyle(theme, $variant).fontSize)}px;
`;

const Back = styled(IconButton)`
  margin-left: -10px;
`;

export default Band;
