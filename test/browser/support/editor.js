/** Actions in the job editor. `fields` maps field labels to the text to enter. */
import {waitForJobsScreen} from './app';
import {expect} from './fixtures';
import {getButton, getField} from './locators';

/** Returns the four size fields for a `frame` and an `artwork` given as "WxH". */
export const createSizeFields = (frame, artwork) => {
  const [frameWidth, frameHeight] = frame.split('x');
  const [artworkWidth, artworkHeight] = artwork.split('x');
  return {
    'Frame width': frameWidth,
    'Frame height': frameHeight,
    'Artwork width': artworkWidth,
    'Artwork height': artworkHeight,
  };
};

export const fillFields = async (page, fields) => {
  for (const [label, text] of Object.entries(fields)) {
    await getField(page, label).fill(text);
  }
};

export const expectFields = async (page, fields) => {
  for (const [label, text] of Object.entries(fields)) {
    await expect(getField(page, label)).toHaveValue(text);
  }
};

export const startJob = async (page, fields = {}) => {
  await getButton(page, 'Add job').tap();
  await fillFields(page, fields);
};

export const saveJob = async page => {
  await getButton(page, 'Save').tap();
  await waitForJobsScreen(page);
};

export const addJob = async (page, fields) => {
  await startJob(page, fields);
  await saveJob(page);
};
