import {useState} from 'react';
import {listSheetGroups} from '~estimate/sheetGroups';
import useTotals from './useTotals';

/** Prefers the material for which the plan needs extra sheets. */
const findDefaultMaterial = materialTotals =>
  materialTotals.find(({extraCount}) => extraCount > 0) ??
  materialTotals.find(({stocks}) => stocks.length > 0) ??
  materialTotals[0];

/** Lists `{key, stock, group?}`: each stock's summary, then its sheet groups. */
const listPlanItems = stocks =>
  stocks.flatMap(stock => [
    {key: stock.key, stock},
    ...listSheetGroups(stock).map(group => ({
      key: `${stock.key}:${group.title}`,
      stock,
      group,
    })),
  ]);

const createColorChip = ({key, colorLabel, planCount}) => ({
  key,
  label: colorLabel,
  badge: String(planCount),
});

const useCutPlan = () => {
  const {totals, scopeLabel} = useTotals();
  const [chosenMaterial, chooseMaterial] = useState(null);
  const [chosenStockKey, chooseStock] = useState(null);
  const {materialTotals, isPlanned} = totals;
  const {sheet, stocks, planCount} =
    materialTotals.find(item => item.sheet.material === chosenMaterial) ??
    findDefaultMaterial(materialTotals);
  const plannedStocks = isPlanned ? stocks : [];
  const chosenStock = plannedStocks.find(({key}) => key === chosenStockKey);

  return {
    scopeLabel,
    isPlanned,
    sheet,
    tabs: Object.fromEntries(
      materialTotals.map(item => [
        item.sheet.material,
        isPlanned ? `${item.sheet.label} ${item.planCount}` : item.sheet.label,
      ]),
    ),
    chooseMaterial,
    colorChips: plannedStocks.map(createColorChip),
    sheetCount: String(planCount),
    chosenStockKey: chosenStock?.key ?? null,
    chooseStock,
    items: listPlanItems(chosenStock ? [chosenStock] : plannedStocks),
  };
};

export default useCutPlan;
