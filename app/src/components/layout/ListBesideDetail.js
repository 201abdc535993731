import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useMemo } from 'react';
import styled from 'styled-components/native';
import { InListPane } from '../../state/core/navigation';
import { OpenBeside } from './Card';
import ScreenGuard from './ScreenGuard';

const subjectOf = (route) => route?.params?.id ?? route?.params?.caseId ?? route?.name ?? null;

/** A stack's layout. With `List`, that screen stays at the left, and acts as the stack's first route. */
const ListBesideDetail = ({ List, state, descriptors, children }) => {
  const { navigation, route } = descriptors[state.routes[0].key];
  // The same element each time, so that opening a detail does not draw the list again.
  const list = useMemo(() => List && <List />, [List]);
  return (
    <Panes>
      {list && (
        <ListPane>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <InListPane value>
                <OpenBeside value={subjectOf(state.routes[1])}>
                  <ScreenGuard>{list}</ScreenGuard>
                </OpenBeside>
              </InListPane>
            </NavigationRouteContext>
          </NavigationContext>
        </ListPane>
      )}
      <DetailPane>{children}</DetailPane>
    </Panes>
  );
};

const Panes = styled.View`
  flex: 1;
  flex-direction: row;
  gap: 6px;
  background-color: ${({ theme }) => theme.colors.band};
`;

const ListPane = styled.View`
  width: 42%;
  min-width: 360px;
  max-width: 480px;
`;

const DetailPane = styled.View`
  flex: 1;
`;

export default ListBesideDetail;
