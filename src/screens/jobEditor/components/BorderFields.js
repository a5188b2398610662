/** BorderFields: the mat's borders and reveal, and the tools that compute them. */
import {
  ActionButton,
  Disclosure,
  StatusLine,
  WrapRow,
} from '~components/Common';
import FieldPair from '~components/Form/FieldPair';
import FieldInput from '~components/Form/FieldInput';
import {useFormContext} from '~context/FormContext';
import useMatFitting from '~hooks/useMatFitting';
import {formatSize} from '~utils/formatLength';
import {joinParts} from '~utils/text';
import DraftWarnings from './DraftWarnings';
import FrameSuggestionSheet from './FrameSuggestionSheet';

const BorderFields = () => {
  const {inputs, errors, geometry, settings} = useFormContext();
  const fitting = useMatFitting();
  const isDoubleMat = inputs.mountStyle === 'doubleMat';
  const isUneven = inputs.borderTop !== '' || inputs.borderBottom !== '';
  const sides = isUneven ? 'Left and right' : 'All four sides';

  return (
    <>
      <FieldPair>
        <FieldInput
          name="border"
          hint={joinParts([
            isDoubleMat ? `${sides}, inner mat` : sides,
            geometry && `opening ${formatSize(geometry.opening, settings)}`,
          ])}
        />
        {isDoubleMat && (
          <FieldInput name="reveal" hint="The inner mat that shows" />
        )}
      </FieldPair>
      <DraftWarnings />
      <WrapRow>
        <ActionButton label="Fit to artwork" onPress={fitting.fitToArtwork} />
        <ActionButton label="Find a frame" onPress={fitting.findFrames} />
      </WrapRow>
      {fitting.error && <StatusLine text={fitting.error} tone="error" />}
      <Disclosure
        title="Top and bottom borders"
        shouldExpand={isUneven || 'bottomWeight' in errors}>
        <FieldPair>
          <FieldInput name="borderTop" placeholder={inputs.border} />
          <FieldInput name="borderBottom" placeholder={inputs.border} />
        </FieldPair>
        <FieldInput
          name="bottomWeight"
          placeholder="0"
          hint="How much deeper the bottom is than the top. The opening keeps its size."
        />
      </Disclosure>
      {fitting.frameOptions && (
        <FrameSuggestionSheet
          options={fitting.frameOptions}
          onSelect={fitting.applyGeometry}
          onClose={fitting.clearResult}
        />
      )}
    </>
  );
};

export default BorderFields;
