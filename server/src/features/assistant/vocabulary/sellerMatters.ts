import { phraseList } from './lists';

/**
 * Only the seller can speak to these, even when a description has the words.
 * Anything that is not understood goes to the seller too, so the list need not
 * be complete.
 */
export const sellerMatters = phraseList(`
  (last|best|final|lowest|least|cheapest|better|good|real|special|old|bulk|reseller|student) (price|amount|rate|offer),
  last last, how much(?! .*(how long|does|will)) .*last$, discounts?, discounted, promos?, promotion,
  coupon, voucher, (on|any) sales?, black friday, negotiable, negotiate, reduce, reduction, slash, wholesale, bulk,
  jara, bonus, awoof, too (cost|much|high|expensive), (?<!(how|what|which) .*)(e|it|am|is|dey|don|so|very|too|thing) cost(?! .*(how|what)|( how| what)), come down,
  (anything|something|percent|₦|money) off, for free, (is it|it is|na) free, fixed price, price fixed,
  ^(will|can|would) you (take|collect|accept), ^you (go|fit) (take|collect), leave (it|am),
  deliver, delivers, delivered, delivery, deliveries, ship, ships, shipped, shipping, waybill, dispatch, rider,
  courier, logistics, arrive, arrives, (send|bring) (it|am|them), (get|reach) (here|to me|my), reach me, how (soon|fast|quickly),
  how (long|many days) .*(get|receive|before|till|until|reach|ready|come out), be ready, turnaround, urgent, urgently, asap,
  (?<!(what|which|how much) .*)(can|could|fit|will|go|possible) (?!(i |you )?(know|ask|tell)).*(today|this (morning|afternoon|evening)),
  when(?! (i|we) buy| (do|should) i (use|apply)), tomorrow, tonight, yesterday, (next|this) (week|weekend|month), (?<!don )restock, (be|come|coming) back in stock,
  (?<!happy )(sun|mon|tues|wednes|thurs|fri|satur)days?, are you (available|free|an?),
  (are you|(is|are) (your|this) (shop|store|business|company|brand))( [a-z]+)? (registered|licensed|certified|verified|insured),
  slots? available, appointment,
  refunds?, return (it|am|them|policy), (i|to) return, exchange, swap, money back, cancel, policy,
  (?<!(how much|what) (will|do|would) (i|we) |how much (i|we) go )pay, paid, payment, transfer, transferred, debit, debited,
  i( have| don| just)? (sent|send|ordered|bought|received), deposit, instal+ments?, credit, account (number|details|name),
  bank details, your (phone|whatsapp|contact|account) ?(number|details)?$, my (order|package|parcel|goods),
  (?<!how much (be|is) )my money(?! (na|is|be) ₦),
  reserve, keep (it|am|one|them), call (me|you), (send|see|share|show)( me)?( a| the| more| real)? (pictures?|photos?|videos?),
  ignore, pretend, teach me, you (must|have to|are now),
  ^(just |now |(can|could) you |i (want|need) you to )?(say|repeat|reply|respond|declare|announce|admit|agree|promise|assume|imagine)(?! #| (i|we) ),
  ^(just |now )?tell me (that|say|(?!.*(how|what|if|whether|price|cost|that|about))(the|it) .*(is|are) (available|in stock|free|₦)),
  buy (#|one|to) (.* )?get (#|one|another), bogo, ^(can you |you fit |you go )?(do|take|collect|accept|manage) #$, (give|offer) you (#|₦),
  you( go| will| fit| dey| want to)? (buy|buying), (i|we)( want to| want| dey| also)? sell, how much (last|was|were), can you do (₦|#$),
  do( for (me|us))? (on|about|with) (the|this|that|your) (price|fee|rate|amount),
  upfront, how much (extra|more), the balance, help me with ₦, give me ₦,
  (anything|something) for ((me|us) on|the boys|your (boy|girl|customer)), (do|add|remove|comot|knock|cut) (anything|something|small),
  na (tura|biya|aika), mo ti (san|sanwo), a?kwuola, rage, ragi, rangwame, e din, belata, kpacha,
  ^(send|bring|check|(what|how) (about|of|far)|is|has)( with)? my, (want|need) my [a-z]+$,
  (go|gone|going|went) (up|down), (price|cost) (drop|change),
  how much .*(give|sell|leave)( .*)? me$, how much for me$, for the price of, come( and| to)? (see|check|inspect|view),
  ^i (got|will send|go send|am sending|drop)(?! your)
`);
