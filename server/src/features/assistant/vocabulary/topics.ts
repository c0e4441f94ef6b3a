import { places } from './goods';
import { phraseList } from './lists';
import { people } from './smallTalk';

const shop = `(shop|store|business|brand|company|office|kitchen|salon|studio|bakery|farm|place|
  school|firm|boutique|restaurant|spa|agency|workshop|showroom|outlet|stall|centre|
  clinic|gym|lab|pharmacy|warehouse|factory|garage|academy|bar|cafe|buka|canteen|depot|branch|practice|outfit|nursery|laundry|chambers|page)`;
const goods =
  '(things?|items?|products?|goods|services?|stuffs?|options?|foods?|packages?)';
const trades = `(furniture|gadgets?|clothes|clothing|wears?|outfits?|foodstuffs?|provisions|groceries|pastries|
  dishes|meals?|skincare|cosmetics|electronics|appliances|accessories|parts|instruments|tools|crafts|materials|supplies|equipment|treatments?|work|business|
  programmes?|programs?|courses|produce|varieties|designs|styles|pieces|wares|merchandise|devices|treats|delicacies|decor|stationery|market|collections?|jobs?|chow)`;
const offer =
  '(sell|selling|have|get|got|offer|offering|do|make|render|provide|run|carry|speciali[sz]e in|stock|deal (in|on|with)|help( me)? with)';

export const storeTopics = {
  city: phraseList(`
    (your |the )?location$, ibo (le|ni e|lo) wa, nibo (le|ni e) wa, ebee ka (you|i) no, ina (kuke|shagon ku)
  `),
  name: phraseList(
    'who am i (chatting|talking|speaking) (with|to), ^who (is|be) this$',
  ),
  link: phraseList('(shop|store|website|catalogue|page) (link|url)'),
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

const glue = `what|which|is|are|be|na|dey|do|does|the|this|a|an|your|you|of|in|for|at|to|me|please|exactly|again|so|and|ok|o|
  can|could|may|i|fit|want|would|like|know|ask|tell|remind|ma|sir|sef|seller|vendor|${shop}`;

/** A clause asks one of these when it has a `cue` and holds `only` these words. */
export const storeQuestions = {
  city: {
    cue: phraseList(`
      where(abouts)? .*(you|your|seller|${shop}), (you|${shop}) dey where, (your|which|what) (location|base),
      (which|what) (city|state|town|side|area|part), your (city|state|town), (you|your|this|${shop}) (.* )?(${places})
    `),
    only: phraseList(`${glue}|where|whereabouts|location|located|locate|based|base|situated|stay|operate|operating|sell|selling|
      work|from|find|see|or|city|state|town|side|area|part|country|${places}`),
  },
  name: {
    cue: phraseList(`
      (your|you|this|the) ${shop} (name|called), name of .*${shop}, call .*${shop}, (which|what) ${shop} (is|be) this, ^(shop|store) name
    `),
    only: phraseList(`${glue}|name|called|call|they|them|full`),
  },
  link: {
    cue: phraseList(
      `link, url, (your|have an?) (website|online ${shop}), where .*(see|view|browse|check) .*${goods}`,
    ),
    only: phraseList(`${glue}|link|url|website|site|web|online|catalogue|send|resend|drop|share|give|forward|paste|get|have|need|find|make|
      my|friends?|sister|brother|mum|wife|husband|someone|with|from|use|order|buy|that|it|am|where|how|see|view|browse|check|all|${goods}`),
  },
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
      not exceeding|at most|maximum( of)?|around)(?=( a)? ₦),
    (?<=₦ )((or|and) (less|below|under)|max|range|downwards?), between(?= ₦), range of(?= ₦)
  `),
  funds: phraseList(`
    (i|we)( only| just)? (have|get|hold|got)( got)?( only| just| like| about)?(?= ₦),
    ((i|we) (have|get) )?(a |my |our )?budget( of| is| na)?, working with,
    (?<=₦ (na |is all |is what )?)(i|we) (have|get|hold), (i|we) (do not|no) (have|get) (more than|pass)(?= ₦),
    (afford|spend|spending|spare)(?= .*₦|$), my (money|cash|limit|range|max|maximum)(?= .*₦)
  `),
  browse: phraseList(`
    (what|which)( else| and what| exactly| other| all)?( (kinds?|types?|sorts?)( of)?)?( ${goods})?(
      do| are| can)? you( dey| still| currently| fit)? ${offer}(?! (in|during) the (?!${shop}))( in stock| available| for sale)?,
    (what|which)( ${goods})? (can (i|we)|(i|we) (can|fit|go fit)) (get|buy|afford|order|see|eat|chop|have|do(?= with ₦)),
    (recommend|suggest)(?= .*₦), what (i|we) go (see|get|buy), what (can|will)(?= ₦), (what|which)( else| ${goods})?( is| are| dey)?( still)? (available|in stock|dey$),
    what (is|dey) (on|for|in) (the |your )?(menu|ground|offer|${shop}), what are you into, what are your(?= .* (packages|services)$), what( did| are)? you( dey| don)? (cook|cooking|bake|baking|serve|serving), you( dey)? ${offer} what$,
    ${goods}( that| wey)? you( dey)? ${offer}$,
    menu, catalogue, price list, rate card, list( of)?, anything, something,
    (your|all|available|any) (things|items|products|goods|services|prices|rates|packages|collections?),
    (what|which) (kinds?|types?|sorts?)(?! .*(is (the|it|this)|does|use))( of)?, (?<!(flavour|colour|size) )options, show me, ^(items|things|products),
    what(?= ₦), (?<=₦ )((can|fit|go) )?(get|buy|afford|fetch)( me)?$, (what|which) (kind|type|sort) of ${shop} (is|be) this,
    what (is|be) (this|your) ${shop}( all)? about, what does (this|your|the) ${shop} (sell|do|offer), (see|view)( all)? your,
    (the |a )?(full |complete )?list of( all)?( your| the)?( available)?( ${goods})?, (what|which|any) ${goods}, gift ideas?,
    everything (that |wey )?you (have|sell|get), (full|complete) (menu|catalogue), what (is|dey)(?= (under|below|within)),
    (something|anything) (small|nice|good|light), ki ?(ni|le) (e )?(and )?ta, me kuke sayarwa, gini ka (you|i) na ere,
    (what|which)( (kinds?|types?|sorts?) of)? (${trades}|(legal|beauty|cleaning|consulting|business|spa|salon|farm) ${goods})(( do)? you( dey)? ${offer}|( is| are| dey)? (available|in stock|there)| dey$),
    (a )?(gifts?|present)(?= (under|below|within|around|less))
  `),
  making: phraseList(`
    how (long|many days)( does| will| do| would| e go| e dey)?( it| you)?( take| need)?( you)?
      to (make|sew|bake|produce|build),
    (production|making|sewing) time, made to order
  `),
  total: phraseList(`
    (what (is|be|will be) )?(the |my |in )?total, altogether, all together, together, everything,
    sum, combined, calculate, my bill, (?<=how much (be|is) )my money, owe,
    (add|adds) up to, in all, grand total, all join
  `),
  both: phraseList(
    'both( of them)?, the 2( of them|$), all of them, each of them, (?<=# (pieces )?(of )?)each( of)?',
  ),
  price: phraseList(`
    how much( (do|will|would|are) you( be)?| you( dey| go)?) (sell|selling|take|collect|do),
    how much( money|(?! (?!is|be|for)[a-z]+ (does|can|is in|is there) )), how many naira, (what|how)( do| will| would)? you( dey| go)? charge,
    how( do| are)? you( dey)? (sell|selling), (go|goes|going|sell|sells|selling) for(?= these| at| now|$),
    (what (is|are|be|will be|would be) )?(the |your )?(unit )?(prices?|pricing|costs?|rates?|
      fees?|amount|charges|quote|quotation)( range| tag)?, the damage, your charge, what (is|are)(?= .* worth$), set me back,
    what (does|will|would)(?= .*(cost|amount)), what( is| are| does| do)?(?= .*(go|goes|going|sell|sells|selling) for( these| at| now|$)),
    which( one)? is (cheaper|more expensive), (come|comes) to$, (will|would|go) be$,
    (how much|what)( will| do| would| should| am| are)? (i|we)( go| be)? (pay|paying|budget|looking at), how much (do|should|will) i need,
    e+lo( ni| lo| le)?(( e)?( and)? ta)?, iye owo, (kedu )?ego( ole| one| ya)?, ole,
    nawa( ne| ce)?( (ake|kuke|kike|kake)( sayar| saida| sayarwa)?( the)?)?, farashin?, kudin
  `),
  stock: phraseList(`
    (do )?you( still| also| dey| no| do not| currently| by any chance| happen to)* ${offer},
    do not you have, (can you|you fit) (do|make|handle|help( me)?( with)?),
    (not |never |don )?(available|sold out|out of stock|finish|finished), (back )?(in|for) (stock|store), (you )?(restocked|don restock), (what is (the |your )?)?stock,
    left, (?<=^(is|are) .*)sold$, (melo|meelo|meloo)( ni)?(?= .*ku$), (to|lo) ku$, remain, remains, remaining, (on|for|at|in)( the| your)? (ground|hand|shelf), (still )?dey your (hand|side), (are )?you out of, gone$, plenty, you (havent|have not|never) (sold|sell),
    (?<=how many .*)(can i|i fit) (get|buy|order), for (sale|purchase|order|booking), (is|are) there( still)?(?! .* (in|inside|with|on|for|after) (the|your|it|this)), still there,
    (still|e) dey, dey(?=( (abi .*|or not|now|today|this [a-z]+|for (your|you) (shop|side|hand)))*$),
    (se )?(o|e) (si )?wa, se e ni, (?<!na )(si )?wa$, akwai, kuna da, o di, (i|you) nwere, (what )?quantity,
    (still )?dey( for)? (market|ground|shop|store), up for grabs, (run|ran) out( of)?, (?<=^is .*)back$, (?<=(have|get|there|dey) )enough, that (many|much|quantity),
    (can|could|will) you supply, you fit supply, (can i|i fit) still (get|order|buy|book|see|grab), still (selling|have|get|sell|offer|on|around|up|in|on offer),
    ^(got|have you( got)?) any, (e|it) (go|will) reach$, ^(will|would|is|are) (it|that|they|there)( be)? (enough|reach)$,
    (are )?you( still)? (taking|take|accepting) (orders|bookings)( for)?,
    (do )?you( still| also| dey)? (carry|run|running|doing|making|holding|bake|handle|teach|cover), exhausted, (is (that|it) )?possible$,
    (been|anyone|someone|anybody|person don) (sold|taken|bought|buy), (don|already) (sell|sold)( finish)?,
    ^any(?= )(?! .* (in|on|with) (the|it|this))
  `),
  ordering: phraseList(`
    how ((do|can|will) (i|we)|to|(i|we) (go|fit)( take)?) (order|buy|book|purchase|place (an|my) order),
    place an order
  `),
  buy: phraseList(`
    (i|we)( will| would| go| just| also| really| dey)* (want|need|take|like to|love to),
    (my|our) [a-z]+ (wants|needs), (to|i|we|me|fit) (buy|order|book|purchase), (can|could|may) (i|we) (get|have), i fit (get|see),
    (register|enrol|enroll|sign up|subscribe)( (my|our) ${people})?( for| in| to), looking for, i dey (find|look for), interested( in)?, give me, in need of,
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
