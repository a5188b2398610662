import {useNavigation} from '@react-navigation/native';
import {ActionButton} from '~components/Common';
import JobActionRow from '~components/Job/JobActionRow';
import FormScreen from '~containers/FormScreen';
import ScreenHeader from '~containers/ScreenHeader';
import useJobEditor from '~hooks/useJobEditor';
import {joinParts, toSingleLine} from '~utils/text';
import DetailsPanel from './components/DetailsPanel';
import DuplicateButton from './components/DuplicateButton';
import OpeningPreview from './components/OpeningPreview';
import OptionsPanel from './components/OptionsPanel';
import RoomPanel from './components/RoomPanel';
import SizesPanel from './components/SizesPanel';

const FIELD_ORDER = [
  'room',
  'frameW',
  'frameH',
  'artW',
  'artH',
  'border',
  'reveal',
  'borderTop',
  'borderBottom',
  'bottomWeight',
  'quantity',
  'note',
  'project',
  'matColor',
  'innerMatColor',
  'framePrice',
];

const JobEditor = ({jobId, isNewCopy}) => {
  const navigation = useNavigation();
  const {job, form, saveJob, toggleDone, duplicateJob, deleteJob} =
    useJobEditor(jobId);
  const {isValid} = form;

  const header = (
    <ScreenHeader
      title={job ? 'Edit job' : 'New job'}
      subtitle={toSingleLine(
        joinParts([job?.room, form.values.project, job?.isDone && 'Done']),
      )}
      action={
        job && (
          <DuplicateButton
            isNewCopy={isNewCopy}
            disabled={!isValid}
            onPress={duplicateJob}
          />
        )
      }
    />
  );

  // As one element it is memoized, so a keystroke does not render the scroll view.
  const panels = (
    <>
      <RoomPanel />
      <OpeningPreview />
      <SizesPanel />
      <DetailsPanel />
      <OptionsPanel />
      {job && (
        <JobActionRow
          isDone={job.isDone}
          canToggleDone={isValid}
          deleteLabel="Delete"
          onToggleDone={toggleDone}
          onDelete={deleteJob}
        />
      )}
    </>
  );

  return (
    <FormScreen
      header={header}
      form={form}
      fieldOrder={FIELD_ORDER}
      footerNote={form.blockerText}
      footerButtons={
        <>
          <ActionButton label="Cancel" onPress={() => navigation.goBack()} />
          <ActionButton
            label="Save"
            variant="primary"
            disabled={!isValid}
            onPress={saveJob}
          />
        </>
      }>
      {panels}
    </FormScreen>
  );
};

// Duplicate changes the route's jobId; the key then starts a new draft.
const JobEditorScreen = ({route}) => (
  <JobEditor key={route.params?.jobId} {...route.params} />
);

export default JobEditorScreen;
