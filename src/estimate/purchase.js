/** What to buy: for each stock, the larger of its area count and its plan. */
import {sumBigInts} from '~utils/numbers';
import {formatCount, joinWithAnd} from '~utils/text';

const computeStockPurchase = (stock, plan) => {
  const planCount = BigInt(plan.sheetCount);
  const buyCount = planCount > stock.areaCount ? planCount : stock.areaCount;
  return {
    ...stock,
    plan,
    planCount,
    buyCount,
    extraCount: buyCount - stock.areaCount,
    // The plan omits oversize pieces, so its surplus proves nothing is spare.
    spareCount: stock.oversize.length > 0 ? 0n : buyCount - planCount,
  };
};

const computeMaterialPurchase = (materialTotal, plansByStockKey) => {
  const stocks = materialTotal.stocks.map(stock =>
    computeStockPurchase(stock, plansByStockKey.get(stock.key)),
  );
  const sumStocks = name => sumBigInts(stocks, stock => stock[name]);
  return {
    ...materialTotal,
    stocks,
    planCount: sumStocks('planCount'),
    buyCount: sumStocks('buyCount'),
    extraCount: sumStocks('extraCount'),
    spareCount: sumStocks('spareCount'),
  };
};

/**
 * Extends `totals` with the counts and cost to buy. `plans[i]` is the plan of
 * `totals.stocks[i]`. The result's `stocks` are ordered by material.
 */
export const computePurchase = (totals, plans) => {
  const plansByStockKey = new Map(
    totals.stocks.map((stock, index) => [stock.key, plans[index]]),
  );
  const materialTotals = totals.materialTotals.map(materialTotal =>
    computeMaterialPurchase(materialTotal, plansByStockKey),
  );
  const extras = materialTotals.filter(({extraCount}) => extraCount > 0n);
  const extraCost = sumBigInts(
    extras,
    ({extraCount, sheet}) => extraCount * sheet.price,
  );
  return {
    ...totals,
    materialTotals,
    stocks: materialTotals.flatMap(({stocks}) => stocks),
    isPlanned: true,
    buyCost: totals.cost + extraCost,
    // For example "1 more glass sheet"; empty if the area counts suffice.
    extraSheetsText: joinWithAnd(
      extras.map(({extraCount, sheet}) =>
        formatCount(extraCount, `more ${sheet.noun}`),
      ),
    ),
  };
};
