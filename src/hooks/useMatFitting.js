import {useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  setJobGeometry,
  suggestBorders,
  suggestFrames,
} from '~config/jobDraftTools';
import {useFormContext} from '~context/FormContext';

/** Runs Fit to artwork and Find a frame on the enclosing job form. */
const useMatFitting = () => {
  const {draft, settings, updateDraft} = useFormContext();
  // `{draft, error?, options?}`, valid only while `draft` is current.
  const [result, setResult] = useState(null);
  const currentResult = result?.draft === draft ? result : null;

  const applyGeometry = geometry =>
    updateDraft(current => setJobGeometry(current, geometry, settings));

  const fitToArtwork = useLatestCallback(() => {
    const {borders, error} = suggestBorders(draft, settings);
    if (error) {
      setResult({draft, error});
    } else {
      applyGeometry({borders});
    }
  });

  const findFrames = useLatestCallback(() =>
    setResult({draft, ...suggestFrames(draft, settings)}),
  );

  return {
    error: currentResult?.error,
    frameOptions: currentResult?.options,
    fitToArtwork,
    findFrames,
    applyGeometry,
    clearResult: () => setResult(null),
  };
};

export default useMatFitting;
