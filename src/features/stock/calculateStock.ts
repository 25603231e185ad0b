import type {MemberData} from '../entities/memberData';
import {convertFromThousandths} from '../medicines/quantity';
import {listStockMovements, type StockMovement} from './stockMovements';

/** Returns the balance after `movement`, in thousandths. */
export const applyMovement = (
  balanceThousandths: number,
  {reason, thousandths}: StockMovement,
): number => {
  switch (reason) {
    case 'dose':
      return Math.max(0, balanceThousandths - thousandths);
    case 'refill':
      return balanceThousandths + thousandths;
    case 'correction':
      return thousandths;
  }
};

export const replayMovements = (movements: StockMovement[]): number =>
  convertFromThousandths(movements.reduce(applyMovement, 0));

/** Returns the quantity in stock, in the medicine's dose unit. */
export const calculateStock = (
  data: MemberData,
  medicineId: string,
  now: number,
): number => replayMovements(listStockMovements(data, medicineId, now));
