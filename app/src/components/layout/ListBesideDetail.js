import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { InListPane } from '../../state/core/navigation';
import { OpenBeside } from './Card';
import ScreenGuard from './ScreenGuard';

const subjectOf = (route) => route?.params?.id ?? route?.params?.caseId ?? route?.name ?? null;

export const TABLET_WIDTH = 740;
const GAP = 6;

const ListWidth = createContext(null);

/** The width of a tab's first screen: its pane's on a tablet, and else the window's. */
export const useListWidth = () => {
  const { width } = useWindowDimensions();
  return useContext(ListWidth) ?? width;
};

/** Whether the caller is in a tablet's list that has the whole width. */
export const useIsWideList = () => useContext(ListWidth) >= TABLET_WIDTH;

/**
 * A stack's layout. With `List`, that screen stays at the left, and acts as the stack's first route. It has the whole width
 * until something opens beside it, and then keeps the larger share only if it `spreads`.
 */
const ListBesideDetail = ({ List, spreads, state, descriptors, children }) => {
  const { width } = useWindowDimensions();
  const narrow = clamp(Math.round(width * (spreads ? 0.36 : 0.42)), 360, 480);
  const beside = state.routes.length > 1 ? narrow : 0;
  const isSpread = Boolean(List) && (spreads || !beside);
  const { navigation, route } = descriptors[state.routes[0].key];
  // The same element each time, so that opening a detail does not draw the list again.
  const list = useMemo(() => List && <List />, [List]);
  return (
    <Panes $gap={isSpread && !beside ? 0 : GAP}>
      {list && (
        <Pane $width={isSpread ? undefined : narrow}>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <InListPane value>
                <OpenBeside value={subjectOf(state.routes[1])}>
                  <ListWidth value={isSpread ? width - beside : narrow}>
                    <ScreenGuard>{list}</ScreenGuard>
                  </ListWidth>
                </OpenBeside>
              </InListPane>
            </NavigationRouteContext>
          </NavigationContext>
        </Pane>
      )}
      <Pane $width={isSpread ? beside : undefined}>{children}</Pane>
    </Panes>
  );
};

const Panes = styled.View`
  flex: 1;
  flex-direction: row;
  gap: ${({ $gap }) => $gap}px;
  background-color: ${({ theme }) => theme.colors.band};
`;

const Pane = styled.View`
  ${({ $width }) => ($width === undefined ? 'flex: 1;' : `width: ${$width}px;`)}
  overflow: hidden;
`;

export default ListBesideDetail;
