/**
 * ListScreen: a screen around a virtualized list. In a short window the header
 * scrolls with the list.
 *
 * Props:
 *   header            a ScreenHeader
 *   beforeItems, afterItems  content that scrolls with the items
 *   items, getItemKey, renderItem
 *   itemGap           the space above each item
 *   initialItemCount  about as many items as fill one screen
 *   footerNote, footerButtons  as in ScreenFooter
 */
import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useIsShortWindow from '~hooks/useIsShortWindow';
import {PAGE_MARGIN, SECTION_GAP} from '~theme/metrics';
import ContentColumn from './ContentColumn';
import ScreenFooter from './ScreenFooter';
import ScreenLayout from './ScreenLayout';

const ListItem = memo(({item, gap, renderItem}) => (
  <ContentColumn style={{paddingTop: gap}}>{renderItem(item)}</ContentColumn>
));

const ListScreen = ({
  header,
  beforeItems,
  afterItems,
  items,
  getItemKey,
  renderItem,
  itemGap = SECTION_GAP,
  initialItemCount,
  footerNote,
  footerButtons,
}) => {
  const isShortWindow = useIsShortWindow();
  const {bottom} = useSafeAreaInsets();
  const paddingBottom = PAGE_MARGIN + (footerButtons ? 0 : bottom);
  return (
    <ScreenLayout
      header={!isShortWindow && header}
      footer={
        footerButtons && (
          <ScreenFooter note={footerNote} buttons={footerButtons} />
        )
      }>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={({item}) => (
          <ListItem item={item} gap={itemGap} renderItem={renderItem} />
        )}
        ListHeaderComponent={
          <>
            {isShortWindow && header}
            {beforeItems && (
              <ContentColumn style={styles.section}>
                {beforeItems}
              </ContentColumn>
            )}
          </>
        }
        ListFooterComponent={
          afterItems ? (
            <ContentColumn style={styles.section}>{afterItems}</ContentColumn>
          ) : null
        }
        initialNumToRender={initialItemCount}
        maxToRenderPerBatch={initialItemCount}
        windowSize={5}
        removeClippedSubviews={false}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom}}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  section: {paddingTop: SECTION_GAP},
});

export default ListScreen;
