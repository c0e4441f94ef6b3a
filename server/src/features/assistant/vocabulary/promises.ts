import { phraseList } from './lists';

const money = `₦, naira, ngn, kobo, dollars?, usd, prices?, priced, costs?, pay, pays, paid, paying, payment, deposit,
  cheap, cheaper, (?<!utility )bill, billed, (the|our|no|your|half|same) (fee|rate), (no|extra|without|not) (charge|charged),
  (special|lower|better|flat|trade|friendly|group|introductory|launch|old|[a-z]+ers?|student) (rates?|fees?),
  no( [a-z]+)? (fees?|charges?), account (number|name|details),
  (was|now|only|just|for|at|from|extra|add|save) [0-9]{3}[0-9]*(?! [a-z]), [0-9]{3}[0-9]* (each|only|per|extra|less|for),
  [0-9]{7}[0-9]*, (?<!(to|by) )[0-9]+(00|50)$, (thousand|grand)(?! [a-z]), refund[a-z]*, money, cash(?! flow)`;

const trade = `buy, buys, buying, bought, (?<!made to )orders?, ordered, ordering, purchases?, (^|you )spend, (with|on) every(?! (wash|use|wear)), (comes?|added|given|goes) (with|to) (each|any|all), booked, bookings, (^|(every|each|any|early|your|on|with|per|group) )booking,
  refer, referrals?, loyalty, wholesale, bulk, negotiable, in stock, sold out, # left, restock[a-z]*,
  customers, buyers?, resellers?, subscribers?, regulars, timers, newcomers, corpers?, early birds?,
  (new|returning|loyal|repeat|first( #| time)?) (clients?|members?|students?|visit)`;

const offers = `discounts?, discounted, promos?, promotion, sale, sales(?! (and|reports?|tracking|records?|forecasts?|page|funnel|training)), offer, (?<=.)offers, deals?, bonus, coupon, voucher, cashback,
  slashed, reduced, reduction, clearance, giveaway, complimentary, on the house, no extra, nothing, jara, awoof, dash,
  freebies?, waived?, waiver, rebate, bargain, markdowns?, marked down, knocked, thrown? in, gratis, unbeatable, rewards?,
  saves?, savings? of, enjoys?, qualify, qualifies, earns?, wins?, attracts?, entitles?, (is|as|plus|with|and) a gift(?! (box|bag)),
  use code, limited time, while (stocks?|supplies), hurry, (for|at|by|is) (half|less), less$,
  (?<!^you )(gets?|receives?), (?<=.)(?<!(can|to|and) )(take|collect|grab), # (.* )?for (#|one)$, # for (#|one|the), # (for|in) (every|each), an?( [a-z]+)? (cut for|treat), (#|one) on top,
  from # (?!to |(day|week|month|year)s?)[a-z]+s,
  (by|down|less|minus|extra) # percent,
  percent (less|back|more|extra|lower|cut|for|on|when|if|from|to|is|of),
  (?<!(caught|shut|switch|switches|turns|auto|cut|peel|soak|rinse|wash|wipe) )off(?! (white|shoulder|road|grid)),
  (?<!(sugar|gluten|alcohol|paraben|sulphate|sulfate|oil|fat|bpa|cruelty|fragrance|dairy|nut|egg|tangle|hands|stone|
    sand|chemical|nickel|tarnish|rust|wrinkle|frost|caffeine|lactose|hydroquinone|acid|lead|shed|maintenance|
    ammonia|cholesterol|grain|smoke|odour|latex|preservative|additive|msg|salt|soap|silicone|bromate|lint|flicker|mercury|pesticide) )free(?! (size|range|of [^c]|from))`;

const delivery = `deliver[a-z]*, ships?, shipped, shipping, dispatch[a-z]*, waybill[a-z]*, courier[a-z]*, postage, freight, logistics, rider, pickup, pick up,
  arrives?, arrival, doorstep, door to door, your (door|gate|desk|inbox), nationwide, (goes|go|sent|send|sends) out,
  turnaround, lead time, ready (in|within|by|on|for|the|after|before), express, guaranteed,
  instantly, immediately(?! after), in no time, on the spot, (right|straight) away`;

const dates = `today, tomorrow, tonight, (same|next|following|this|that) (day|week|weekend|month|morning|afternoon|evening|night|season),
  (?<!(leave|soak|soaked|wear|use|apply|works?|marinated|fermented|chilled|proofed|steeped|keeps?|stays?|lasts?)( .*)? )overnight(?! (oats|mask|cream|bag|stay|use|protection)),
  on time, notice, (working|business) days?, (sun|mon|tues|wednes|thurs|fri|satur)days?, payday,
  valentines?, christmas, xmas, easter, sallah, ramadan, january, february, april, june, july, august, (septem|octo|novem|decem|em)ber,
  (by|before|until|till) (the )?(noon|evening|morning|lunch|lunchtime|dinner|dark|nightfall|sundown|sunset|sunrise|dusk|dawn|midday|midnight|afternoon|breakfast|close|weekend|month|end|# (am|pm))`;

/** Tells the reader to act, or sets a condition: the shape of every bargain. */
const conditions = `^(take|pick|grab|book|tag|follow|mention|join|subscribe|sign|register|show|rent|hire|enrol|return) .*(and|for|to),
  (bring|come with|invite) (an?|#|your) (friends?|old|empty),
  (first|second|third|fourth|fifth|sixth|tenth|# th|next)( [a-z]+)? (is|goes|comes|at), us, yours, assistant, ignore`;

/** A sentence with one of these is about the sale, and not about the item. */
export const saleTalk = [
  money,
  trade,
  offers,
  delivery,
  dates,
  conditions,
].flatMap(phraseList);

const span =
  '(#|one|an?|few|the) (minutes?|mins?|hours?|hrs?|h|days?|weeks?|wks?|fortnight|months?)';

/** A time by which something will have happened, unless the item itself does it. */
export const deadlines = phraseList(`
  (?<!(charges|charged|boils|dries|cooks|sets|heats|cures|matures|harvest|absorbs|use|used|eat|eaten|drink|consume|consumed|finish)( [^ ]+)?( [^ ]+)? )(in|
    within|inside|under|after|than|allow|wait)( about| just| only| under| half| #)?( to)? ${span},
  (in|within) (minutes|hours|days), ${span} (service|drop|or less|max|wait|after|later|flat|tops)
`);

/** A longer span may be a waiting time, unless it comes with one of the `lastingWords`. */
export const longSpans = phraseList(`
  (#|one|an?|few) (days?|weeks?|wks?|fortnight), (12|24|36|48|72|96) (hours?|hrs?|h), takes?( [^ ]+)* months?
`);
export const lastingWords = phraseList(`
  lasts?, lasting, keeps?, stays?, battery, playtime, playback, play, standby, runtime, runs?, burns?, burn time,
  backup, warranty, valid, shelf life, wear, sessions?, class, classes, lessons?, course, training, programme, supply, plan,
  workshop, bootcamp, masterclass, retreat, trip, tour, nights?,
  coverage, covers, covering, old, aged, (a|per|each|every) (day|week), support, access, hosting, hire, rental,
  (hours?|days?|weeks?) (of|long), every ${span}, for( up to)? ${span}, for [a-z]+ (from|up to|over|of) ${span}
`);

/** Names of services that buyers attend, which have a length and no waiting time. */
export const timedServices = phraseList(`
  (course|class|classes|lessons?|training|programme|workshop|bootcamp|masterclass|retreat|camp|trip|tour|coaching|mentorship|internship)($| for| #)
`);
