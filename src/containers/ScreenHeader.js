/**
 * ScreenHeader: the navy header.
 *
 * Props:
 *   title, subtitle
 *   leading   replaces the Back button
 *   action    a RoundButton at the right
 *   children  shown below the title row
 */
import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {StyleSheet, View} from 'react-native';
import {RoundButton, ThemedText} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';
import ContentColumn from './ContentColumn';

const ScreenHeader = ({title, subtitle, leading, action, children}) => {
  const palette = usePalette();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, {backgroundColor: palette.header}]}>
      <ContentColumn style={styles.column}>
        <View style={styles.titleRow}>
          {leading ?? (
            <View style={styles.back}>
              <RoundButton
                label="Back"
                icon={ArrowLeft}
                variant="headerPlain"
                onPress={() => navigation.goBack()}
              />
            </View>
          )}
          <View style={styles.titles}>
            <ThemedText role="heading" variant="title" color="onHeader">
              {title}
            </ThemedText>
            {subtitle ? (
              <ThemedText variant="detail" color="onHeaderSecondary">
                {subtitle}
              </ThemedText>
            ) : null}
          </View>
          {action}
        </View>
        {children}
      </ContentColumn>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    paddingVertical: 14,
  },
  column: {gap: 8},
  titleRow: {alignItems: 'center', flexDirection: 'row', gap: 10},
  back: {marginLeft: -10, marginRight: -6},
  titles: {flex: 1},
});

export default ScreenHeader;
