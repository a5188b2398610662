/**
 * JobActionRow: Mark done or Reopen, and Delete, for a job or a project.
 *
 * Props:
 *   isDone
 *   canToggleDone
 *   deleteLabel
 *   onToggleDone, onDelete
 */
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import {ActionButton, Caption, WrapRow} from '~components/Common';

const JobActionRow = ({
  isDone,
  canToggleDone = true,
  deleteLabel,
  onToggleDone,
  onDelete,
}) => (
  <>
    <WrapRow>
      <ActionButton
        label={isDone ? 'Reopen' : 'Mark done'}
        icon={isDone ? RotateCcw : Check}
        disabled={!canToggleDone}
        onPress={onToggleDone}
      />
      <ActionButton
        label={deleteLabel}
        icon={Trash}
        variant="danger"
        onPress={onDelete}
      />
    </WrapRow>
    <Caption>Done jobs stay on file and are left out of every total.</Caption>
  </>
);

export default JobActionRow;
