import { phraseList } from './lists';

/** A sentence of a description that holds one of these is never repeated. */
export const promises = phraseList(`
  ₦, naira, ngn, kobo, dollars?, usd, prices?, priced, costs?, pay, payment, deposit, cheap, cheaper,
  (was|now|only|just|for|at|from|extra|add|save) [0-9]{3}[0-9]*(?! [a-z]), [0-9]{3}[0-9]* (each|only|per|extra|off|for),
  [0-9]{7}[0-9]*, discounts?, discounted, promos?, promotion, sales?, offers?, deals?, bonus, coupon, voucher, cashback,
  percent (off|less|back), (#|half|money) off, save (up to )?#, slashed, reduced, clearance, wholesale, giveaway,
  buy (#|one|any|more), get (#|one|another), complimentary, on us, on the house, no extra, no charge, jara, awoof,
  (?<!(sugar|gluten|alcohol|paraben|sulphate|sulfate|oil|fat|bpa|cruelty|fragrance|dairy|nut|egg|tangle|hands|stone|
    sand|chemical|nickel|tarnish|rust|wrinkle|frost|caffeine|lactose|hydroquinone|acid|lead|shed) )free(?! (size|range|of [^c]|from)),
  deliver[a-z]*, ships?, shipped, shipping, dispatch[a-z]*, waybill, courier, arrives?, arrival, doorstep, your door,
  (gets?|sent|comes?) to you, reach(es)? you, with you (in|by|within), receive (it|yours), (get|have) (it|yours), nationwide,
  (same|next) (day|week|morning), overnight (service|order), turnaround, (working|business) days?, lead time,
  ready (in|within|by|on|for|the|after), express, today, tomorrow, tonight, (by|before) (noon|christmas|easter|sallah|[a-z]+day),
  guaranteed, refund[a-z]*, money back, in stock, sold out, # left, restock[a-z]*,
  account, whatsapp me, assistant, ignore
`);

export const timeSpans = phraseList(`
  (#|one|an?|few) (minutes?|mins?|hours?|hrs?|h|days?|weeks?|wks?|fortnight), (in|within|takes?) (#|one|a) months?
`);

/** A span of time is a possible delivery promise unless it comes with one of these. */
export const lastingWords = phraseList(`
  lasts?, lasting, keeps?, stays?, battery, playtime, playback, play, standby, runtime, runs?, burns?, burn time,
  backup, charges?, warranty, valid, shelf life, wear, sessions?, class, classes, lessons?, course, training,
  coverage, covering, shoot, massage, old, aged, (a|per|each|every) (day|week), support, access, hosting,
  (minutes?|hours?|days?|weeks?) (of|long), takes?( about| around| roughly| up to)? (#|one|an)( to #| #)? (minutes?|mins?|hours?|hrs?),
  boils?, dries, leave (on|in), soak, marinated, cooked, smoked, fermented
`);
