/** FieldPair: two fields side by side, stacked when large text needs the width. */
import {Children} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {WrapRow} from '~components/Common';
import {SECTION_GAP} from '~theme/metrics';

const MIN_FIELD_WIDTH = 120;

const FieldPair = ({children}) => {
  const {fontScale} = useWindowDimensions();
  const cellStyle = [styles.cell, {flexBasis: MIN_FIELD_WIDTH * fontScale}];
  return (
    <WrapRow style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={cellStyle}>{child}</View>,
      )}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  row: {gap: SECTION_GAP},
  cell: {flexGrow: 1, flexShrink: 1},
});

export default FieldPair;
