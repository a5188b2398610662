/**
 * ErrorPage: a full-screen message that needs neither the store nor navigation.
 * Takes EmptyMessage's title, message and children.
 */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyMessage} from '~components/Common';
import ContentColumn from '~containers/ContentColumn';
import {usePalette} from '~context/PaletteContext';

const ErrorPage = props => {
  const palette = usePalette();
  const {top} = useSafeAreaInsets();
  return (
    <>
      <View style={{backgroundColor: palette.header, height: top}} />
      <ScrollView
        style={{backgroundColor: palette.page}}
        contentContainerStyle={styles.content}>
        <ContentColumn>
          <EmptyMessage icon={TriangleAlert} {...props} />
        </ContentColumn>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});

export default ErrorPage;
