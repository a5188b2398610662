import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useWindowDimensions} from 'react-native';
import {ActionButton} from '~components/Common';
import ListScreen from '~containers/ListScreen';
import useJobList from '~hooks/useJobList';
import useProjects from '~hooks/useProjects';
import useRecovery from '~hooks/useRecovery';
import JobRow from './components/JobRow';
import JobSearch from './components/JobSearch';
import JobsHeader from './components/JobsHeader';
import NoJobsMessage from './components/NoJobsMessage';
import ProjectBar from './components/ProjectBar';
import RecoveryNotice from './components/RecoveryNotice';

const SCREEN_ROW_COUNT = 5;

// In a narrower window the three footer buttons fit one row only without icons.
const MIN_WIDTH_FOR_ICONS = 380;

const getRowKey = summary => summary.job.id;

const JobsScreen = ({navigation}) => {
  const {
    rows,
    hasJobs,
    limitNote,
    isSearchable,
    matchCount,
    query,
    setQuery,
    prepareSearch,
  } = useJobList(SCREEN_ROW_COUNT);

  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const {projects, chosenProject} = useProjects();
  const hasProjects = projects.length > 0;
  const showsAllProjects = chosenProject === null;
  const {problem} = useRecovery();
  const hasListHeader =
    Boolean(problem) || hasProjects || isSearchable || !hasJobs;

  const addJobButton = (
    <ActionButton
      label="Add job"
      icon={Plus}
      variant="accent"
      disabled={limitNote !== null}
      onPress={() => navigation.navigate('JobEditor')}
    />
  );

  return (
    <ListScreen
      header={<JobsHeader />}
      beforeItems={
        hasListHeader && (
          <>
            {problem && <RecoveryNotice />}
            {hasProjects && <ProjectBar />}
            {isSearchable && (
              <JobSearch
                query={query}
                matchCount={matchCount}
                onChange={setQuery}
                onFocus={prepareSearch}
              />
            )}
            {!hasJobs && <NoJobsMessage>{addJobButton}</NoJobsMessage>}
          </>
        )
      }
      items={rows}
      getItemKey={getRowKey}
      renderItem={summary => (
        <JobRow summary={summary} showsProject={showsAllProjects} />
      )}
      initialItemCount={SCREEN_ROW_COUNT}
      footerNote={limitNote}
      footerButtons={
        <>
          <ActionButton
            label="Materials"
            icon={showsIcons && Layers}
            onPress={() => navigation.navigate('Materials')}
          />
          <ActionButton
            label="Receipt"
            icon={showsIcons && ReceiptText}
            onPress={() => navigation.navigate('Receipt')}
          />
          {hasJobs && addJobButton}
        </>
      }
    />
  );
};

export default JobsScreen;
