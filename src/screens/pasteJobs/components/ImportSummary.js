/**
 * ImportSummary: what was understood of the whole table, or why it was refused.
 *
 * Props:
 *   jobImport  from useJobImport
 */
import {CheckRow, Notice} from '~components/Common';
import {MAX_JOB_COUNT} from '~config/limits';
import useAnnouncement from '~hooks/useAnnouncement';
import {formatCount, joinParts} from '~utils/text';

const CAPACITY_ERROR = `That would be more than the limit of ${MAX_JOB_COUNT} jobs.`;

const listDetails = ({columns, ignoredColumns, notes}) =>
  [
    `Columns read: ${columns.join(', ')}`,
    ignoredColumns.length > 0 &&
      `Columns ignored: ${ignoredColumns.join(', ')}`,
    ...notes,
  ].filter(Boolean);

const ImportSummary = ({jobImport}) => {
  const {table, addCount, invalidRows, duplicateCount} = jobImport;
  const hasProblems = invalidRows.length > 0;
  const title = joinParts([
    `${formatCount(addCount, 'job')} to add`,
    hasProblems && `${formatCount(invalidRows.length, 'row')} with a problem`,
    duplicateCount > 0 && `${duplicateCount} already in your list`,
  ]);
  useAnnouncement(table.rows.length > 0 && title);

  if (table.error) {
    return <Notice tone="error" title={table.error} />;
  }
  if (table.columns.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone={hasProblems || addCount === 0 ? 'warning' : 'success'}
        title={title}
        lines={listDetails(table)}
      />
      {duplicateCount > 0 && (
        <CheckRow
          label="Also add those already in the list"
          isChecked={jobImport.includesDuplicates}
          onChange={jobImport.setIncludesDuplicates}
        />
      )}
      {jobImport.exceedsCapacity && (
        <Notice tone="error" title={CAPACITY_ERROR} />
      )}
    </>
  );
};

export default ImportSummary;
