/**
 * PastedRow: the job read from one row, or the row's errors.
 *
 * Props:
 *   row  from parseJobTable
 */
import {StyleSheet} from 'react-native';
import {Caption, Panel, Pill, StatusLine} from '~components/Common';
import {describeJob} from '~estimate/documents/receipt';
import {listJobWarnings} from '~estimate/warningSummary';
import useJobSummary from '~hooks/useJobSummary';
import {joinParts} from '~utils/text';

const JobDetails = ({job}) => {
  const summary = useJobSummary(job);
  return (
    <>
      <Caption>
        {joinParts([job.project, describeJob(summary), job.isDone && 'done'])}
      </Caption>
      {listJobWarnings(summary).map(warning => (
        <StatusLine key={warning} text={warning} tone="warning" />
      ))}
    </>
  );
};

const PastedRow = ({row}) => (
  <Panel
    title={joinParts([`Row ${row.rowNumber}`, row.label])}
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
