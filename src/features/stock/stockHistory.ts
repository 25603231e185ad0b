import type {MemberData} from '../entities/memberData';
import {convertFromThousandths} from '../medicines/quantity';
import {applyMovement} from './calculateStock';
import {listStockMovements, type StockMovement} from './stockMovements';

/** A refill, a count, or all the doses taken between two of those. */
export type StockHistoryItem = {
  id: string;
  reason: StockMovement['reason'];
  startedAt: number;
  endedAt: number;
  doseCount: number;
  change: number;
  balance: number;
};

/** Newest first. */
export const listStockHistory = (
  data: MemberData,
  medicineId: string,
  now: number,
): StockHistoryItem[] => {
  const items: StockHistoryItem[] = [];
  let balance = 0;
  let balanceBeforeItem = 0;
  for (const movement of listStockMovements(data, medicineId, now)) {
    const {id, reason, doseCount, startedAt, at} = movement;
    const followsDose = reason === 'dose' && items.at(-1)?.reason === 'dose';
    const earlierDoses = followsDose ? items.pop() : undefined;
    if (!earlierDoses) {
      balanceBeforeItem = balance;
    }
    balance = applyMovement(balance, movement);
    items.push({
      id,
      reason,
      startedAt: Math.min(startedAt, earlierDoses?.startedAt ?? Infinity),
      endedAt: at,
      doseCount: (earlierDoses?.doseCount ?? 0) + doseCount,
      change: convertFromThousandths(balance - balanceBeforeItem),
      balance: convertFromThousandths(balance),
    });
  }
  return items.reverse();
};
