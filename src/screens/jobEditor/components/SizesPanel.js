/** SizesPanel: the frame and artwork sizes, and the borders of a matted job. */
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import {useState} from 'react';
import {Chip, Panel, RoundButton} from '~components/Common';
import FieldPair from '~components/Form/FieldPair';
import FieldInput from '~components/Form/FieldInput';
import {rotateJobDraft} from '~config/jobDraftTools';
import {useFormContext} from '~context/FormContext';
import {hasMat} from '~estimate/mountStyles';
import BorderFields from './BorderFields';
import DraftWarnings from './DraftWarnings';
import StandardSizeSheet from './StandardSizeSheet';

const SizesPanel = () => {
  const {inputs, settings, updateDraft} = useFormContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Panel
      title="Sizes"
      accessory={
        <>
          <Chip label="Standard sizes" onPress={() => setIsSheetOpen(true)} />
          <RoundButton
            label="Flip portrait and landscape"
            icon={RotateCwSquare}
            onPress={() =>
              updateDraft(draft => rotateJobDraft(draft, settings))
            }
          />
        </>
      }>
      <FieldPair>
        <FieldInput name="frameW" />
        <FieldInput name="frameH" />
      </FieldPair>
      <FieldPair>
        <FieldInput name="artW" />
        <FieldInput name="artH" />
      </FieldPair>
      {hasMat(inputs.mountStyle) ? <BorderFields /> : <DraftWarnings />}
      {isSheetOpen && (
        <StandardSizeSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </Panel>
  );
};

export default SizesPanel;
