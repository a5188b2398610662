/** The bench's document: every mat layer, then the cuts of every sheet. */
import {formatLength, formatSize} from '~utils/formatLength';
import {formatCount, joinParts, joinWithAnd, toSingleLine} from '~utils/text';
import {PLANNING_TEXT} from '../costLines';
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
  const [side, top, bottom] = [borders.side, borders.top, borders.bottom].map(
    border => formatLength(border, format),
  );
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

const listPlanSections = (totals, format) => {
  if (!totals.isPlanned) {
    return [[PLANNING_TEXT]];
  }
  return totals.materialTotals
    .flatMap(({stocks}) => stocks)
    .flatMap(stock => [
      listStockLines(stock, format),
      ...listSheetGroups(stock).map(group => listSheetLines(group, format)),
    ]);
};

export const buildCutList = (totals, {format, date, projectName}) =>
  composeDocument(
    {title: 'Fourply cut list', date, unit: format.unit, projectName},
    [
      ...totals.summaries.map(summary =>
        listJobLines(summary, format, !projectName),
      ),
      [totals.stocks.length > 0 && CUT_LEGEND],
      ...listPlanSections(totals, format),
    ],
  );
