/** The supplier's document. It contains no room, note or project name. */
import {formatSize} from '~utils/formatLength';
import {formatCount, joinParts} from '~utils/text';
import {PLANNING_TEXT, appendUnreliableMark} from '../costLines';
import {groupByFrameSize} from '../planRequest';
import {composeDocument} from './layout';

const listStockLines = ({sheet, color, buyCount, oversize}, format) => [
  appendUnreliableMark(
    joinParts([
      `${buyCount} × ${sheet.noun} ${formatSize(sheet.size, format)}`,
      color,
    ]),
    oversize.length > 0,
  ),
  ...groupByFrameSize(oversize).map(
    ({size, count}) =>
      `  ! Too small for ${formatCount(count, 'piece')} of ${formatSize(size, format)}`,
  ),
];

const listSheetLines = (totals, format) => {
  if (!totals.isPlanned) {
    return [PLANNING_TEXT];
  }
  return totals.stocks.flatMap(stock => listStockLines(stock, format));
};

const listKitLines = ({count, packCount, kitsPerPack}) =>
  count > 0
    ? [`${packCount} × pack of ${formatCount(kitsPerPack, 'hanging kit')}`]
    : [];

const createSection = (heading, lines) =>
  lines.length > 0 ? [heading, ...lines] : [];

export const buildOrder = (totals, {format, date, previewLength}) =>
  composeDocument('Fourply materials order', {format, date, previewLength}, [
    createSection(
      'Frames',
      groupByFrameSize(totals.summaries).map(
        ({size, count}) => `${count} × frame ${formatSize(size, format)}`,
      ),
    ),
    createSection('Sheets', listSheetLines(totals, format)),
    createSection('Hardware', listKitLines(totals.kits)),
  ]);
