import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

const LONG_TITLE = 18;

const Band = ({ title, actions, children }) => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { top } = useSafeAreaInsets();
  const isPushed = Boolean(navigation) && navigation.getState().routes[0].key !== route.key;
  return (
    <Ground $top={top}>
      <TitleLine>
        {isPushed && <Back icon="arrow-left" name="Back" tone="onBand" onPress={() => navigation.goBack()} />}
        <Stack fill>
          {Boolean(title) && (
            <Text role="heading" variant={title.length > LONG_TITLE ? 'heading' : 'title'} tone="onBand" numberOfLines={2}>
              {title}
            </Text>
          )}
        </Stack>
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
  gap: 4px;
  min-height: 44px;
`;

const Back = styled(IconButton)`
  margin-left: -10px;
`;

export default Band;
