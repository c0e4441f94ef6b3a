import type { Area } from '../types';
import { buyerArea } from './buyer';
import { catalogueArea } from './catalogue';
import { chatArea } from './chat';
import { connectionArea } from './connection';
import { homeArea } from './home';
import { ordersArea } from './orders';
import { sessionArea } from './session';
import { socketArea } from './socket';

export const areas: Area[] = [
  sessionArea,
  connectionArea,
  socketArea,
  catalogueArea,
  ordersArea,
  homeArea,
  chatArea,
  buyerArea,
];
