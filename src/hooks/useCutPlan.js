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

const useCutPlan = () => {
  const {totals, scopeLabel} = useTotals();
  const [chosenMaterial, chooseMaterial] = useState(null);
  const {materialTotals, isPlanned} = totals;
  const {sheet, stocks} =
    materialTotals.find(item => item.sheet.material === chosenMaterial) ??
    findDefaultMaterial(materialTotals);

  return {
    scopeLabel,
    isPlanned,
    sheet,
    tabs: materialTotals.map(item => ({
      value: item.sheet.material,
      label: isPlanned
        ? `${item.sheet.label} ${item.planCount}`
        : item.sheet.label,
    })),
    chooseMaterial,
    items: isPlanned ? listPlanItems(stocks) : [],
  };
};

export default useCutPlan;
