/** DraftWarnings: the warnings of the job being edited, below the size fields. */
import {StatusLine} from '~components/Common';
import {useFormContext} from '~context/FormContext';
import {listGeometryWarnings} from '~estimate/warnings';
import {getExactLength} from '~utils/recordLengths';

const DraftWarnings = () => {
  const {geometry, settings} = useFormContext();
  const minOverlap = getExactLength(settings, 'overlap');
  return (
    geometry &&
    listGeometryWarnings(geometry, minOverlap, settings).map(
      (warning, index) => (
        <StatusLine key={index} text={warning} tone="warning" />
      ),
    )
  );
};

export default DraftWarnings;
