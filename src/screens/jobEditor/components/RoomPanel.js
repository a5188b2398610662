/** RoomPanel: the job's room and mount style. */
import {Panel} from '~components/Common';
import ChoiceField from '~components/Form/ChoiceField';
import NameField from './NameField';

const RoomPanel = () => (
  <Panel>
    <NameField name="room" placeholder="Where it will hang" />
    <ChoiceField name="mountStyle" />
  </Panel>
);

export default RoomPanel;
