/**
 * ListScreen: a screen around a virtualized list. In a short window the header
 * scrolls with the list.
 *
 * Props:
 *   header            a ScreenHeader
 *   beforeItems, afterItems  content that scrolls with the items
 *   items, getItemKey, renderItem, onEndReached
 *   itemGap           the space above each item
 *   initialItemCount  about as many items as fill one screen
 *   footerNote, footerButtons, footerAvoidsKeyboard  as in ScreenFooter
 */
import {memo} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useIsShortWindow from '~hooks/useIsShortWindow';
import {PAGE_MARGIN, SECTION_GAP} from '~theme/metrics';
import ContentColumn from './ContentColumn';
import ScreenFooter from './ScreenFooter';
import ScreenLayout from './ScreenLayout';

// The space kept between the keyboard and the caret of a field in the list.
const CARET_MARGIN = 96;

const renderScrollView = props => (
  <KeyboardAwareScrollView bottomOffset={CARET_MARGIN} {...props} />
);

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
  onEndReached,
  footerNote,
  footerButtons,
  footerAvoidsKeyboard = false,
}) => {
  const isShortWindow = useIsShortWindow();
  const {bottom} = useSafeAreaInsets();
  const paddingBottom = PAGE_MARGIN + (footerButtons ? 0 : bottom);
  return (
    <ScreenLayout
      header={!isShortWindow && header}
      footer={
        footerButtons && (
          <ScreenFooter
            note={footerNote}
            buttons={footerButtons}
            avoidsKeyboard={footerAvoidsKeyboard}
          />
        )
      }>
      <FlatList
        renderScrollComponent={renderScrollView}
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
        onEndReached={onEndReached}
        windowSize={3}
        removeClippedSubviews={false}
        tabIndex={0}
        onScrollBeginDrag={() => Keyboard.dismiss()}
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
