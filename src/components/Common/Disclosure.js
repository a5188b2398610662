/**
 * Disclosure: a row that expands to show its children.
 *
 * Props:
 *   title         its text
 *   summary       what the children hold, shown while collapsed
 *   shouldExpand  expands it on becoming true; the user can collapse it again
 */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Caption from './Caption';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';

const Disclosure = ({title, summary, shouldExpand = false, children}) => {
  const [isExpanded, setIsExpanded] = useState(shouldExpand);
  const [previousShouldExpand, setPreviousShouldExpand] =
    useState(shouldExpand);
  if (shouldExpand !== previousShouldExpand) {
    setPreviousShouldExpand(shouldExpand);
    setIsExpanded(isExpanded || shouldExpand);
  }

  return (
    <>
      <TouchTarget
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}>
        <View style={styles.text}>
          <ThemedText variant="strong">{title}</ThemedText>
          {summary && !isExpanded ? <Caption>{summary}</Caption> : null}
        </View>
        <ThemedIcon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
      </TouchTarget>
      {isExpanded && children}
    </>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
  text: {flex: 1},
});

export default Disclosure;
