/** DetailsPanel: the quantity, with its stepper, and the shop note. */
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {Panel, RoundButton} from '~components/Common';
import FieldInput from '~components/Form/FieldInput';
import {MAX_QUANTITY} from '~config/limits';
import {useFormContext} from '~context/FormContext';

const QuantityStepper = () => {
  const {values, changeInput} = useFormContext();
  const quantity = values.quantity ?? 0;
  return (
    <>
      <RoundButton
        label="One fewer"
        icon={Minus}
        disabled={quantity <= 1}
        onPress={() => changeInput('quantity', String(quantity - 1))}
      />
      <RoundButton
        label="One more"
        icon={Plus}
        disabled={quantity >= MAX_QUANTITY}
        onPress={() => changeInput('quantity', String(quantity + 1))}
      />
    </>
  );
};

const DetailsPanel = () => (
  <Panel>
    <FieldInput name="quantity" accessory={<QuantityStepper />} />
    <FieldInput name="note" placeholder="Optional" multiline />
  </Panel>
);

export default DetailsPanel;
