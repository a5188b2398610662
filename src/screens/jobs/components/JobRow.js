/**
 * JobRow: one job in the list. A tap edits it; a swipe, or a screen reader's
 * Delete action, deletes it.
 *
 * Props:
 *   summary       from summarizeJob
 *   showsProject  names the job's project
 */
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  Caption,
  Panel,
  Pill,
  StatusLine,
  ThemedText,
  WrapRow,
} from '~components/Common';
import FrameDrawing from '~components/Frame/FrameDrawing';
import {MOUNT_STYLE_LABELS} from '~estimate/mountStyles';
import {listJobWarnings} from '~estimate/warningSummary';
import useJobActions from '~hooks/useJobActions';
import SwipeToDelete from './SwipeToDelete';

const JobRow = ({summary, showsProject}) => {
  const navigation = useNavigation();
  const {deleteJob} = useJobActions();
  const {job, room, geometry, frameText, openingText} = summary;
  return (
    <SwipeToDelete
      onPress={() => navigation.navigate('JobEditor', {jobId: job.id})}
      onDelete={() => deleteJob(job.id)}>
      <Panel style={styles.panel}>
        <View style={styles.row}>
          <FrameDrawing geometry={geometry} width={54} height={62} />
          <View style={styles.details}>
            <WrapRow style={styles.line}>
              <ThemedText variant="heading" style={styles.leadingText}>
                {room}
              </ThemedText>
              {job.isDone && <Pill label="Done" tone="success" />}
              <Pill label={MOUNT_STYLE_LABELS[job.mountStyle]} />
            </WrapRow>
            <WrapRow style={styles.line}>
              <View style={styles.leadingText}>
                {showsProject && job.project !== '' && (
                  <ThemedText variant="detail">{job.project}</ThemedText>
                )}
                <Caption>Frame {frameText}</Caption>
                <Caption>Opening {openingText}</Caption>
              </View>
              <ThemedText variant="heading">× {job.quantity}</ThemedText>
            </WrapRow>
          </View>
        </View>
        {!job.isDone &&
          listJobWarnings(summary).map(warning => (
            <StatusLine key={warning} text={warning} tone="warning" />
          ))}
      </Panel>
    </SwipeToDelete>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 6},
  row: {alignItems: 'center', flexDirection: 'row', gap: 14},
  details: {flex: 1, gap: 2},
  line: {alignItems: 'center', rowGap: 2},
  leadingText: {flexGrow: 1, flexShrink: 1},
});

export default JobRow;
