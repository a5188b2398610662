/**
 * ChoiceGroup: chips of which exactly one is selected.
 *
 * Props:
 *   label     the group's accessible name
 *   options   an object from value to label
 *   value     the selected value
 *   role      'radio' | 'tab'
 *   onChange  (value) => void
 */
import Chip from './Chip';
import WrapRow from './WrapRow';

const GROUP_ROLES = {radio: 'radiogroup', tab: 'tablist'};

const ChoiceGroup = ({label, options, value, role = 'radio', onChange}) => (
  <WrapRow role={GROUP_ROLES[role]} aria-label={label}>
    {Object.entries(options).map(([optionValue, optionLabel]) => (
      <Chip
        key={optionValue}
        label={optionLabel}
        role={role}
        isSelected={optionValue === value}
        fillsRow
        onPress={() => onChange(optionValue)}
      />
    ))}
  </WrapRow>
);

export default ChoiceGroup;
