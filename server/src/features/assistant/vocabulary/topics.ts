import { places } from './goods';
import { phraseList } from './lists';

const shop = `(shop|store|business|brand|company|office|kitchen|salon|studio|bakery|farm|place|
  school|firm|boutique|restaurant|spa|agency|workshop|showroom|outlet|stall)`;
const goods =
  '(things?|items?|products?|goods|services?|stuffs?|options?|foods?|packages?)';
const trades = `(furniture|gadgets?|clothes|clothing|wears?|outfits?|foodstuffs?|provisions|groceries|pastries|
  dishes|meals?|skincare|cosmetics|electronics|appliances|accessories|parts|instruments|tools|crafts|materials|supplies|equipment|treatments?|work|business)`;
const offer =
  '(sell|selling|have|get|got|offer|offering|do|make|render|provide|stock|deal (in|on))';

export const storeTopics = {
  city: phraseList(`
    where( exactly)?( are| is| be| do)? (you|(your|the|this|you) ${shop})( are| is| dey)?(
      located| based| situated| stay| operate from| at)?$,
    where you (are|dey)( located| based)?( (for|in) (nigeria|naija))?, where (are|is) you (located|based)( in nigeria)?,
    (which|what) (city|state|town|side|area|part of nigeria)( is| are| be| do)?( you| (your|the|this) ${shop})?( dey)?(
      located| based| operate)?( in| from)?,
    (what is |where is )?((your|the) )?(${shop} )?location$, where (can i find|i fit see) you,
    (are you|is (your|the) ${shop}|you (are|dey))( located| based)?( in| for)? (${places}),
    ibo (le|ni e|lo) wa, nibo (le|ni e) wa, ebee ka (you|i) no, ina (kuke|shagon ku),
    (your|the) ${shop} (dey|is) where, you (dey|are)( based| located)?( in| for)? (where|(which|what) (city|state|town|side)),
    ^(which|what) (city|state|town)$, your (city|base)$
  `),
  name: phraseList(`
    (what (is|be) )?the name of (this|your|the|you) ${shop},
    (what (is|be) )?(your|you) ${shop} name, (what is )?the (shop|store) name,
    what is (this|your|the) ${shop} called, (which|what) ${shop} (is|be) this,
    what (do|them dey|you dey) (you |they )?call (your|this|you) ${shop}, ^${shop} name$, name of (your|this) ${shop}
  `),
  link: phraseList(`
    (what is |where is |(how (do|can) i|can i) (get|have|find) )?(your|the|a) ((shop|store|website|catalogue) )?(link|url)(
      (to|of|for) (your|the) (${shop}|catalogue|page))?$,
    (shop|store|website|catalogue) (link|url), ^((send|drop|share)( me)? )?link$, what is your website$,
    do you have a website$,
    where (can i|i fit) (see|view|browse|check)( all)?( your| the)? ${goods}, (send|drop|share)( me)? your website$
  `),
  hours: phraseList(`
    (what time|which time|when|what days|which days)( do| does| are| is)? (you|(the|your) ${shop})(
      dey| usually)? (open|close)( and close)?( today|( on)? [a-z]+days?| on weekends)?,
    (what (is|are) )?your (opening|closing|working|business) (hours|times?|days),
    (opening|closing|working) (hours|times?),
    (do |are )?you( dey)? (open|work)( on| for)? ((sun|mon|tues|wednes|thurs|fri|satur)days?|weekends?)
  `),
  pickup: phraseList(`
    (what (is|be) |where is )?(your|the) (${shop} |pickup |pick up )?address,
    where (can|do) i (pick (it )?up|pickup|collect it),
    (can i|i fit)( come( and| to)?)? (pick (it |am )?up|pickup)$, (pickup|pick up) (address|point)
  `),
  areas: phraseList(`
    (where|(which|what) (areas?|places|locations))( do| can)? you( dey)? deliver( to)?$
  `),
};

export const itemTopics = {
  cheapest: phraseList(`
    (what (is|be) )?(your |the )?(cheapest|most affordable|least expensive|lowest priced)(
      ${goods})?, cheap pass,
    lowest cost, (has|have|get|with) the lowest price, costs? (the )?least, budget friendly
  `),
  dearest: phraseList(`
    (what (is|be) )?(your |the )?(most expensive|costliest|highest priced)( ${goods})?, cost pass
  `),
  ceiling: phraseList(`
    (under|below|within|(less|cheaper|lower) than|(not|no) (more than|above|over|pass|reach)|
      not exceeding|at most|maximum( of)?|around)(?= ₦),
    (?<=₦ )((or|and) (less|below|under)|max|range|downwards?), between(?= ₦), range of(?= ₦)
  `),
  funds: phraseList(`
    (i|we)( only| just)? (have|get|hold|got)( only| just| like| about)?(?= ₦),
    ((i|we) (have|get) )?(a |my |our )?budget( of| is| na)?, to spend, working with
  `),
  browse: phraseList(`
    (what|which)( else| and what| exactly| other| all)?( (kinds?|types?|sorts?)( of)?)?( ${goods})?(
      do| are| can)? you( dey| still| currently| fit)? ${offer}( in stock| available| for sale)?,
    (what|which)( ${goods})? (can (i|we)|(i|we) (can|fit|go fit)) (get|buy|afford|order|see|eat|chop|have|do(?= with ₦)),
    what (can|will)(?= ₦), (what|which)( else| ${goods})?( is| are| dey)?( still)? (available|in stock|dey$),
    what (is|dey) (on|for|in) (the |your )?(menu|ground|${shop}), what are you into,
    menu, catalogue, price list, rate card, list( of)?, anything, something,
    (your|all|available|any) (things|items|products|goods|services|prices|rates|packages|collections?),
    (what|which) (kinds?|types?|sorts?)( of)?, options, show me, ^(items|things|products),
    what(?= ₦), (?<=₦ )((can|fit|go) )?(get|buy|afford|fetch)( me)?$, (what|which) (kind|type|sort) of ${shop} (is|be) this,
    what (is|be) (this|your) ${shop}( all)? about, what does (this|your|the) ${shop} (sell|do|offer), (see|view)( all)? your,
    (the |a )?(full |complete )?list of( all)?( your| the)?( available)?( ${goods})?, (what|which|any) ${goods}, gift ideas?,
    everything (that |wey )?you (have|sell|get), (full|complete) (menu|catalogue), what (is|dey)(?= (under|below|within)),
    (something|anything) (small|nice|good|light), ki ?(ni|le) (e )?(and )?ta, me kuke sayarwa, gini ka (you|i) na ere,
    (what|which)( (kinds?|types?|sorts?) of)? (${trades}|(legal|beauty|cleaning|consulting|business|spa|salon|farm) ${goods})( do)? you( dey)? ${offer},
    (a )?(gifts?|present)(?= (under|below|within|around|less))
  `),
  making: phraseList(`
    how (long|many days)( does| will| do| would| e go| e dey)?( it| you)?( take| need)?( you)?
      to (make|sew|bake|produce|build),
    (production|making|sewing) time, made to order
  `),
  total: phraseList(`
    (what (is|be|will be) )?(the |my |in )?total, altogether, all together, together, everything,
    sum, combined, calculate, my bill,
    (add|adds) up to, in all, grand total, all join
  `),
  both: phraseList(
    'both( of them)?, the 2( of them|$), all of them, each of them',
  ),
  price: phraseList(`
    how much( (do|will|would|are) you( be)?| you( dey| go)?) (sell|selling|charge|charging|take|collect|do),
    how much( money)?, (what|how)( do| will| would)? you( dey| go)? charge,
    how( do| are)? you( dey)? (sell|selling), (go|goes|going|sell|sells|selling) for$,
    (what (is|are|be|will be|would be) )?(the |your )?(current )?(prices?|pricing|costs?|rates?|
      fees?|amount|charges|quote|quotation)( range)?, the damage, your charge, what (does|will|would)(?= .*cost),
    which( one)? is (cheaper|more expensive), (come|comes) to$, how much (will|do|would) (i|we) pay,
    how much (i|we) go pay, e+lo( ni owo| ni| lo| le)?(( e)?( and)? ta)?, ego (ole|one)( ka| bu)?, ole ka, nawa( ne| ce| ake| kudin)?,
    farashi, farashin, kudin,
    how much (am i|are we) (looking at|paying), how much (will|would) (i|we) be paying, set me back, price tag, going rate,
    what(?= .*(go|goes|going|sell|sells|selling) for$), (will|would|go) be$, what (do|will|would) (i|we) pay,
    how much (do|should|will) i (need|budget), (na |be )?how much be, ego ya, ole (bu|ka) ego
  `),
  stock: phraseList(`
    (do )?you( still| also| dey| no| do not| currently| by any chance| happen to)* ${offer},
    do not you have, (can you|you fit) (do|make|handle|help( me)?( with)?),
    (not |never |don )?(available|sold out|out of stock|finish|finished), (in|for) (stock|store), stock,
    left, remain, remains, remaining, (on|for) ground, for (sale|purchase|order|booking), (is|are) there( still)?(?! .* (in|inside|with|on) (the|your|it|this)), still there,
    (still|e) dey, dey(?=( (abi .*|or not|now|today|this [a-z]+|for (your|you) (shop|side|hand)))*$),
    (se )?(o|e) (si )?wa, se e ni, (si )?wa$, akwai, kuna da, o di, (i|you) nwere, (what )?quantity,
    (still )?dey( for)? (market|ground|shop|store), up for grabs, (run|ran) out( of)?, (?<=^is .*)back$, (?<=(have|get|there|dey) )enough, that (many|much|quantity),
    (can|could|will) you supply, you fit supply, (can i|i fit) still (get|order|buy|book|see), still (selling|have|get|sell|offer|on|around|up|in|on offer),
    ^(got|have you( got)?) any, (e|it) (go|will) reach$, (are )?you( still)? (taking|take|accepting) (orders|bookings)( for)?, all gone,
    (do )?you( still| also| dey)? (carry|run|bake|handle|teach|cover), exhausted, (is (that|it) )?possible$,
    (been|anyone|someone|anybody|person don) (sold|taken|bought|buy), (don|already) (sell|sold)( finish)?,
    ^any(?= )
  `),
  ordering: phraseList(`
    how ((do|can|will) (i|we)|to|(i|we) (go|fit)( take)?) (order|buy|book|purchase|place (an|my) order),
    place an order
  `),
  buy: phraseList(`
    (i|we)( will| would| go| just| also| really| dey)* (want|need|take|like to|love to),
    (to|i|we|me|fit) (buy|order|book|purchase), (can|could|may) (i|we) (get|have), i fit (get|see),
    looking for, i dey (find|look for), interested( in)?, give me, in need of,
    (would|will) like, wish to (buy|order|get), (i|we) (am|are) (buying|ordering|taking), make i (buy|get|take), let me (have|get|take)
  `),
  count: phraseList('how many'),
  now: phraseList(
    '(right |for )?now, (for )?today, this (morning|afternoon|evening|night)',
  ),
};

export const ordinals = ['first', 'second', 'third', 'fourth', 'fifth'];

/** Followed by a place, these ask whether it is one of the store's areas. */
export const beforeArea = phraseList(
  '^(do |can )?you( dey| fit| also)? (deliver|ship)( to| in| for| around)?',
);
