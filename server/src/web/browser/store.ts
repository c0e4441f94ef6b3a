import { watchAmounts } from './enhance/amounts';
import { watchButtons } from './enhance/buttons';
import { watchForms } from './enhance/forms';
import { watchOrder } from './enhance/order';

watchAmounts();
watchButtons();
watchForms();
watchOrder();
