/** The bench's document: every mat layer, then the cuts of every sheet. */
import {formatSize} from '~utils/formatLength';
import {formatCount, joinParts, joinWithAnd, toSingleLine} from '~utils/text';
import {PLANNING_TEXT} from '../costLines';
import {formatBorders} from '../matText';
import {MOUNT_STYLE_LABELS} from '../mountStyles';
import {
  describeOversizeGroup,
  describeSheet,
  describeStockName,
  describeStockPlan,
  listSheetGroups,
} from '../sheetGroups';
import {CUT_LEGEND, describeSheetGroup} from '../sheetInstructions';
import {composeDocument} from './layout';

const listMatLines = (name, {color}, {borders, opening}, format) => {
  const {side, top, bottom} = formatBorders(borders, format);
  return [
    `  ${joinParts([name, color, `opening ${formatSize(opening, format)}`])}`,
    `    Borders: left ${side}, right ${side}, top ${top}, bottom ${bottom}`,
  ];
};

const listLayerLines = ({geometry, layers}, format) => {
  if (geometry.topMat) {
    return [
      ...listMatLines('Top mat', layers[0], geometry.topMat, format),
      ...listMatLines('Inner mat', layers[1], geometry, format),
    ];
  }
  return geometry.isMatted
    ? listMatLines('Mat', layers[0], geometry, format)
    : [];
};

const listJobLines = (summary, format, showsProject) => {
  const {job, room, frameText, note} = summary;
  const style = MOUNT_STYLE_LABELS[job.mountStyle].toLowerCase();
  const notNeeded = [
    !job.needsBacking && 'backing',
    !job.needsGlazing && 'glazing',
  ].filter(Boolean);
  return [
    joinParts([room, style, `${job.quantity} × outer size ${frameText}`]),
    showsProject && job.project && `  Project: ${toSingleLine(job.project)}`,
    ...listLayerLines(summary, format),
    notNeeded.length > 0 && `  Not needed: ${joinWithAnd(notNeeded)}`,
    note && `  Note: ${note}`,
  ];
};

const listSheetLines = (group, format) => {
  const {pieces, steps, offcuts} = describeSheetGroup(group, format);
  return [
    group.pattern.count > 1 ? `${group.title}, each` : group.title,
    ...pieces.map(({text}) => `  ${text}`),
    ...steps.map(({text}, index) => `  ${index + 1}. ${text}`),
    ...offcuts.map(({sizeText}) => `  Offcut ${sizeText}`),
  ];
};

const listStockLines = (stock, format) => [
  `${describeStockName(stock)}: ${formatCount(stock.planCount, 'sheet')}`,
  describeSheet(stock.sheet, format),
  ...describeStockPlan(stock).oversizeGroups.map(
    group => `! Fits no sheet: ${describeOversizeGroup(group, format)}`,
  ),
];

/** A generator, so that a preview does not describe every sheet. */
function* generateSections(totals, {format, projectName}) {
  for (const summary of totals.summaries) {
    yield listJobLines(summary, format, !projectName);
  }
  if (!totals.isPlanned) {
    yield [PLANNING_TEXT];
    return;
  }
  yield [totals.stocks.length > 0 && CUT_LEGEND];
  for (const stock of totals.stocks) {
    yield listStockLines(stock, format);
    for (const group of listSheetGroups(stock)) {
      yield listSheetLines(group, format);
    }
  }
}

export const buildCutList = (totals, options) =>
  composeDocument(
    'Fourply cut list',
    options,
    generateSections(totals, options),
  );
