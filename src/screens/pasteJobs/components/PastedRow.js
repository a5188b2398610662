/**
 * PastedRow: the job read from one row, or the row's errors.
 *
 * Props:
 *   row  from parseJobTable
 */
import {StyleSheet} from 'react-native';
import {Panel, Pill, StatusLine, ThemedText} from '~components/Common';
import {describeJob} from '~estimate/documents/receipt';
import {listJobWarnings} from '~estimate/warningSummary';
import useJobSummary from '~hooks/useJobSummary';
import {joinParts, toSingleLine} from '~utils/text';

const JobDetails = ({job}) => {
  const summary = useJobSummary(job);
  return (
    <>
      <ThemedText variant="detail" color="secondaryText">
        {joinParts([job.project, describeJob(summary), job.isDone && 'done'])}
      </ThemedText>
      {listJobWarnings(summary).map(warning => (
        <StatusLine key={warning} text={warning} tone="warning" />
      ))}
    </>
  );
};

const PastedRow = ({row}) => (
  <Panel
    title={joinParts([`Row ${row.rowNumber}`, toSingleLine(row.label)])}
    accessory={row.isDuplicate && <Pill label="Already there" tone="warning" />}
    style={styles.panel}>
    {row.job && <JobDetails job={row.job} />}
    {row.errors.map(({column, message}, index) => (
      <StatusLine
        key={index}
        text={`${column}: ${message}`}
        tone="error"
        isSilent
      />
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  panel: {gap: 4},
});

export default PastedRow;
