import { combineSlices } from '@reduxjs/toolkit';
import { cartsSlice } from '../../buyer/carts';
import { myOrdersSlice } from '../../buyer/myOrders';
import { profileSlice } from '../../buyer/profile';
import { unansweredSlice } from '../../buyer/unanswered';

export const buyerSlice = {
  reducerPath: 'buyer' as const,
  reducer: combineSlices(
    cartsSlice,
    myOrdersSlice,
    profileSlice,
    unansweredSlice,
  ),
};
