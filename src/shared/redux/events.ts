import { createAction } from '@reduxjs/toolkit';
import type {
  Message,
  ModeUpdate,
  OrderUpdate,
  UnreadUpdate,
} from '@rumfa/contract';

export const appResumed = createAction('phone/appResumed');

/** The phone claims a network. Only an answer from the server proves it. */
export const networkFound = createAction('phone/networkFound');

/** The seller's socket is up again; events may have been missed. */
export const socketConnected = createAction('socket/connected');
export const orderUpdated = createAction<OrderUpdate>('socket/orderUpdated');
export const payoutUpdated = createAction('socket/payoutUpdated');
export const messageArrived = createAction<Message>('socket/messageArrived');
export const modeChanged = createAction<ModeUpdate>('socket/modeChanged');
export const unreadChanged = createAction<UnreadUpdate>('socket/unreadChanged');
