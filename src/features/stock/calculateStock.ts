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

/** Returns the quantity in stock, in the medicine's dose unit. */
export const calculateStock = (
  data: MemberData,
  medicineId: string,
  now: number,
): number =>
  convertFromThousandths(
    listStockMovements(data, medicineId, now).reduce(applyMovement, 0),
  );
