/**
 * StandardSizeSheet: sets the frame or the artwork to a standard size. After
 * the frame it continues to the artwork, if that is still empty.
 *
 * Props:
 *   onClose
 */
import {useState} from 'react';
import {ChoiceGroup, StatusLine} from '~components/Common';
import Overlay from '~components/Feedback/Overlay';
import SizeSeries from '~components/Frame/SizeSeries';
import {applyStandardSize} from '~config/jobDraftTools';
import {listFrameSeries} from '~config/standardSizes';
import {useFormContext} from '~context/FormContext';
import useAnnouncement from '~hooks/useAnnouncement';
import {useRecentSizes} from '~hooks/useSuggestions';
import {formatSizeWithUnit} from '~utils/formatLength';

const TARGETS = {frame: 'Frame', artwork: 'Artwork'};
const ORIENTATIONS = {portrait: 'Portrait', landscape: 'Landscape'};

const StandardSizeSheet = ({onClose}) => {
  const {inputs, values, settings, updateDraft} = useFormContext();
  const [target, setTarget] = useState('frame');
  const isFrameLandscape = values.frameW?.ticks > values.frameH?.ticks;
  const [orientation, setOrientation] = useState(
    isFrameLandscape ? 'landscape' : 'portrait',
  );
  const [prompt, setPrompt] = useState(null);
  const recentOptions = useRecentSizes(target).map(size => ({size}));
  const seriesList = [
    {title: 'Recently used', options: recentOptions},
    ...listFrameSeries(settings.unit),
  ].filter(({options}) => options.length > 0);
  useAnnouncement(prompt);

  const selectSize = size => {
    updateDraft(draft => applyStandardSize(draft, target, size, settings));
    if (target === 'frame' && inputs.artW === '' && inputs.artH === '') {
      const frameText = formatSizeWithUnit(size, settings);
      setPrompt(`Frame is ${frameText}. Now choose the artwork.`);
      setTarget('artwork');
    } else {
      onClose();
    }
  };

  return (
    <Overlay title={`${TARGETS[target]} size`} onClose={onClose}>
      <ChoiceGroup
        label="Size to set"
        role="tab"
        options={TARGETS}
        value={target}
        onChange={setTarget}
      />
      <ChoiceGroup
        label="Orientation"
        options={ORIENTATIONS}
        value={orientation}
        onChange={setOrientation}
      />
      {prompt && target === 'artwork' && (
        <StatusLine text={prompt} tone="success" />
      )}
      {seriesList.map(series => (
        <SizeSeries
          key={series.title}
          series={series}
          isLandscape={orientation === 'landscape'}
          onSelect={selectSize}
        />
      ))}
    </Overlay>
  );
};

export default StandardSizeSheet;
