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
  account, whatsapp me, assistant, ignore,
  (?<!(to|by) )[0-9]+(00|50)$, (thousand|grand)(?! [a-z]), (order|take|pick|book|spend) (#|any|more|over|above|early|now), is yours, dash you,
  freebies?, waived?, waiver, rebate, bargain, markdown, knocked, thrown in, throw in, gratis, nothing extra, unbeatable,
  (special|lower|better|flat|trade|friendly|group|introductory|launch|member|half) (rates?|fees?), (the|our|no|your) (fee|rate),
  (resellers?|members?|students?|corpers?|customers?|clients?|buyers?|subscribers?|followers?|regulars|timers|birds) (get|gets|enjoy|save|receive|qualify),
  (new|returning|loyal|repeat|first( #| time)?) (customers?|clients?|buyers?|orders?|bookings?|visit), referrals?, refer a, loyalty, early birds?,
  (with|on|for) (every|each|any|all|your next) (orders?|purchases?), orders (above|over|from|placed), (when|if) you (buy|order|take|book|pick|spend),
  use code, limited time, while (stocks?|supplies), hurry, this (week|weekend|month), black friday, negotiable,
  instantly, immediately(?! after), in no time, at your (gate|desk|home|office|house), (goes|go|sent|send|sends) out, we (send|drop), bring it,
  by (evening|morning|lunchtime|the weekend), rider, pickup, pick up
`);

export const timeSpans = phraseList(`
  (#|one|an?|few) (days?|weeks?|wks?|fortnight), (12|24|36|48|72|96) (hours?|hrs?|h),
  (in|within|under|after|than|takes?|allow|wait|give us)( [a-z]+| #)?( to)? (#|one|an?|few) (minutes?|mins?|hours?|hrs?|h|months?),
  (in|within) (minutes|hours|days|the (hour|day|week)), (minutes?|mins?|hours?|hrs?) (service|pickup|or less|max|wait|after)
`);

/** A span of time is a possible delivery promise unless it comes with one of these. */
export const lastingWords = phraseList(`
  lasts?, lasting, keeps?, stays?, battery, playtime, playback, play, standby, runtime, runs?, burns?, burn time,
  backup, charges?, warranty, valid, shelf life, wear, sessions?, class, classes, lessons?, course, training,
  coverage, covering, shoot, massage, old, aged, (a|per|each|every) (day|week), support, access, hosting,
  (minutes?|hours?|days?|weeks?) (of|long), takes?( about| around| roughly| up to)? (#|one|an)( to #| #)? (minutes?|mins?|hours?|hrs?),
  boils?, dries, leave (on|in), soak, marinated, cooked, smoked, fermented
`);
