import {createStoredWorksheet} from '../../test/support/worksheet';
import {createSampleJob} from './createSampleJob';
import {generateJobs} from './generateJobs';
import {HOME_JOBS} from './homeJobs';
import {SHOP_JOBS} from './shopJobs';

const SAMPLES = {
  home: () => HOME_JOBS.map(createSampleJob),
  shop: () => SHOP_JOBS.map(createSampleJob),
  full: () => generateJobs(500),
};

/** Returns an in-memory storage holding the sample, so stored data is untouched. */
export const createSampleStorage = async sampleName => {
  if (!Object.hasOwn(SAMPLES, sampleName)) {
    throw new Error(
      `sample "${sampleName}" is not one of: ${Object.keys(SAMPLES).join(', ')}`,
    );
  }
  return createStoredWorksheet({jobs: SAMPLES[sampleName]()});
};
