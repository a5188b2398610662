import {buildCutList} from './cutList';
import {buildOrder} from './order';
import {buildReceipt} from './receipt';

export const DOCUMENT_LABELS = {
  receipt: 'Receipt',
  order: 'Order',
  cutList: 'Cut list',
};

const BUILDERS = {
  receipt: buildReceipt,
  order: buildOrder,
  cutList: buildCutList,
};

/**
 * Returns the text that is previewed, copied and shared. `options` is
 * `{format, date, projectName?, previewLength?}`.
 */
export const buildDocument = (documentType, totals, options) =>
  BUILDERS[documentType](totals, options);
