/**
 * FilterChips: counted radio chips in a virtualized row that scrolls sideways.
 *
 * Props:
 *   label     the group's accessible name
 *   chips     `[{key, label, badge}]`, shown after an All chip whose key is null
 *   allBadge  the badge of the All chip
 *   chosenKey
 *   onChange  (key) => void
 */
import {useEffect, useRef} from 'react';
import {FlatList, StyleSheet, View, useWindowDimensions} from 'react-native';
import Chip from './Chip';

const MAX_CHIP_WIDTH_RATIO = 0.78;

const FilterChip = ({chip: {key, label, badge}, isSelected, onChange}) => {
  const {width} = useWindowDimensions();
  return (
    <View style={{maxWidth: MAX_CHIP_WIDTH_RATIO * width}}>
      <Chip
        label={label}
        badge={badge}
        role="radio"
        isSelected={isSelected}
        onPress={() => onChange(key)}
      />
    </View>
  );
};

const FilterChips = ({label, chips, allBadge, chosenKey, onChange}) => {
  const listRef = useRef(null);
  const allChips = [{key: null, label: 'All', badge: allBadge}, ...chips];
  const chosenIndex = allChips.findIndex(({key}) => key === chosenKey);

  useEffect(() => {
    listRef.current.scrollToIndex({
      index: chosenIndex,
      viewPosition: 0.3,
      animated: false,
    });
  }, [chosenIndex]);

  // Called for a chip that has not been measured yet.
  const scrollToEstimate = ({index, averageItemLength}) =>
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });

  return (
    <FlatList
      ref={listRef}
      onScrollToIndexFailed={scrollToEstimate}
      horizontal
      role="radiogroup"
      aria-label={label}
      data={allChips}
      keyExtractor={({key}) => JSON.stringify(key)}
      renderItem={({item}) => (
        <FilterChip
          chip={item}
          isSelected={item.key === chosenKey}
          onChange={onChange}
        />
      )}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    />
  );
};

const styles = StyleSheet.create({
  chips: {gap: 8},
});

export default FilterChips;
