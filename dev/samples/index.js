import {EMPTY_WORKSHEET} from '~services/storageFormat';
import {writeWorksheet} from '~services/storageService';
import {createMemoryStorage} from '../../test/support/memoryStorage';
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
  const storage = createMemoryStorage();
  await writeWorksheet(storage, {
    ...EMPTY_WORKSHEET,
    jobs: SAMPLES[sampleName](),
  });
  return storage;
};
