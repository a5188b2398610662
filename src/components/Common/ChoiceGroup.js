/**
 * ChoiceGroup: chips of which exactly one is selected.
 *
 * Props:
 *   label     the group's accessible name
 *   options   `[{value, label}]`, or an object from value to label
 *   value     the selected value
 *   role      'radio' | 'tab'
 *   onChange  (value) => void
 */
import Chip from './Chip';
import WrapRow from './WrapRow';

const GROUP_ROLES = {radio: 'radiogroup', tab: 'tablist'};

const listOptions = options =>
  Array.isArray(options)
    ? options
    : Object.entries(options).map(([value, label]) => ({value, label}));

const ChoiceGroup = ({label, options, value, role = 'radio', onChange}) => (
  <WrapRow role={GROUP_ROLES[role]} aria-label={label}>
    {listOptions(options).map(option => (
      <Chip
        key={option.value}
        label={option.label}
        role={role}
        isSelected={option.value === value}
        fillsRow
        onPress={() => onChange(option.value)}
      />
    ))}
  </WrapRow>
);

export default ChoiceGroup;
