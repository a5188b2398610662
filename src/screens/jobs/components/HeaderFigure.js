/**
 * HeaderFigure: a labelled total in the header.
 *
 * Props:
 *   label, value
 *   color  a palette key
 */
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {ThemedText} from '~components/Common';

// A longer value is set smaller, so that it does not break inside the number.
const MAX_LARGE_VALUE_LENGTH = 20;

const HeaderFigure = ({label, value, color = 'onHeader'}) => {
  const {fontScale} = useWindowDimensions();
  const isLong = String(value).length * fontScale > MAX_LARGE_VALUE_LENGTH;
  return (
    <View accessible style={styles.figure}>
      <ThemedText variant="detail" color="onHeaderSecondary">
        {label}
      </ThemedText>
      <ThemedText variant={isLong ? 'heading' : 'figure'} color={color}>
        {value}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: {flexShrink: 1},
});

export default HeaderFigure;
