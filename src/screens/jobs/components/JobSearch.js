/**
 * JobSearch: the search field above the list.
 *
 * Props:
 *   query
 *   matchCount  null until a query has been applied
 *   onChange    (query) => void
 *   onFocus     builds the search index while the keyboard opens
 */
import X from 'lucide-react-native/icons/x';
import {RoundButton, TextField} from '~components/Common';
import {formatCount} from '~utils/text';

const JobSearch = ({query, matchCount, onChange, onFocus}) => (
  <TextField
    label="Search jobs"
    hidesLabel
    placeholder="Search room, note, project, size"
    value={query}
    hint={
      matchCount === null
        ? undefined
        : `${formatCount(matchCount, 'job')} found. The totals are unchanged.`
    }
    accessory={
      query !== '' && (
        <RoundButton label="Clear" icon={X} onPress={() => onChange('')} />
      )
    }
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    onChangeText={onChange}
    onFocus={onFocus}
  />
);

export default JobSearch;
