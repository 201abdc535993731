import { FlashList } from '@shopify/flash-list';
import styled from 'styled-components/native';
import { ADD_BUTTON_CLEARANCE } from './Page';

const CONTENT = { paddingHorizontal: 16, paddingTop: 16, paddingBottom: ADD_BUTTON_CLEARANCE };
// A row that arrives at the top must be seen, not scrolled past.
const STAY_AT_TOP = { disabled: true };

/** A long list, for a `Screen` with `scroll={false}`. `onMore` is called near the end while `data` fills `limit`. */
const List = ({ data, renderRow, keyOf = (item) => item.id, limit, onMore, header, empty, ...props }) => (
  <FlashList
    data={data ?? []}
    keyExtractor={keyOf}
    renderItem={({ item }) => <Slot>{renderRow(item)}</Slot>}
    onEndReached={data?.length >= limit ? onMore : undefined}
    onEndReachedThreshold={1}
    ListHeaderComponent={header && <Header>{header}</Header>}
    ListEmptyComponent={data ? empty : null}
    contentContainerStyle={CONTENT}
    maintainVisibleContentPosition={STAY_AT_TOP}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

const Slot = styled.View`
  padding-bottom: 8px;
`;

const Header = styled.View`
  gap: 8px;
  padding-bottom: 12px;
`;

export default List;
