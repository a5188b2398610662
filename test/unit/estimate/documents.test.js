import {
  createState,
  getDocumentLines,
  getDocumentText,
} from '../../support/state';
import {createJob, createSizedJob} from '../../support/worksheet';

describe.each(['receipt', 'order', 'cutList'])('the %s', documentType => {
  test('ends with the disclaimer', () => {
    expect(getDocumentLines(documentType, {jobs: [createJob()]}).at(-1)).toBe(
      'Estimate only — verify rabbet, reveal, cutter settings, glazing fit and shop requirements.',
    );
  });

  test('says that its cuts are being planned until the plan exists', () => {
    const state = createState({jobs: [createJob()]});

    expect(getDocumentText(documentType, state)).toContain(
      'Planning the cuts…',
    );
  });

  test('is unchanged by a done job', () => {
    const openJob = createJob();
    const doneJob = createSizedJob(30, 40, {isDone: true});

    expect(getDocumentLines(documentType, {jobs: [doneJob, openJob]})).toEqual(
      getDocumentLines(documentType, {jobs: [openJob]}),
    );
  });
});

test.each(['receipt', 'cutList'])(
  'the %s names the project it covers',
  documentType => {
    const jobs = [createJob({project: 'Gallery'})];

    expect(getDocumentLines(documentType, {jobs}, 'Gallery')).toContain(
      'Project: Gallery',
    );
  },
);
