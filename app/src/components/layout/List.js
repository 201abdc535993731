import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import styled from 'styled-components/native';
import { useIsPartial } from '../../state/download';
import { STEPS_BY_ARROWS } from '../controls/keyboard';
import NotDownloaded from '../NotDownloaded';
import ListCell from './ListCell';
import { ADD_BUTTON_CLEARANCE } from './Page';

const CONTENT = { paddingHorizontal: 16, paddingTop: 16, paddingBottom: ADD_BUTTON_CLEARANCE };
// FlashList would draw two rows, lay out the page, and so on until the screen is full.
const ROWS_AT_ONCE = 14;
// A row that arrives at the top must be seen, not scrolled past.
const STAY_AT_TOP = { disabled: true };

const idOf = (item) => item.id;

/**
 * A long list, for a `Screen` with `scroll={false}`. `onMore` is called near the end; give it only while there may be more.
 * It is drawn once it has `data`, and goes back to its top when `startOver` changes. A list that is `ofRecords` is not called `empty`
 * during a download.
 */
const List = ({ data, renderRow, keyOf = idOf, onMore, startOver, header, empty, ofRecords = true, ...props }) => {
  const isPartial = useIsPartial() && ofRecords;
  const list = useRef();
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [startOver]);
  const renderItem = useCallback(({ item }) => <Slot {...STEPS_BY_ARROWS}>{renderRow(item)}</Slot>, [renderRow]);
  if (!data) return null;
  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={data}
      keyExtractor={keyOf}
      renderItem={renderItem}
      onEndReached={onMore}
      onEndReachedThreshold={1}
      drawDistance={150}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header && <Header>{header}</Header>}
      ListEmptyComponent={empty && isPartial ? <NotDownloaded /> : empty}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
      overrideProps={{ initialDrawBatchSize: ROWS_AT_ONCE, ...props.overrideProps }}
    />
  );
};

const Slot = styled.View`
  padding-bottom: 8px;
`;

const Header = styled.View`
  gap: 8px;
  padding-bottom: 12px;
`;

export default List;
