import { formList } from './lists';

/** Applied to lower-case text before it is cut into words. */
export const rewrites: [RegExp, string][] = [
  [/(?<!\b[x]{0,3})([a-z])\1{2,}/g, '$1'],
  [/\b(vitamin|type|usb|grade)[ -]?([a-ek])\b/g, '$1 letter$2'],
  [/\bvit\.? ?([a-ek])\b/g, 'vitamin letter$1'],
  [/\b(t|tee)[ -]shirt/g, 'tshirt'],
  [/\b([2-6]) ?xl\b/g, 'xl$1'],
  [/\bu\.k\.?/g, 'uk'],
  [/\b4 (?=(d|de|the|ur|your|an?|dis|this|dat|that|my|me|it|\d+)\b)/g, 'for '],
  [/\b2 (?=(buy|get|order|kno?w|do|make|book|ask|sew|fix)\b)/g, 'to '],
  [/\b2day\b/g, 'today'],
  [/\b1st\b/g, 'first'],
  [/\b2nd\b/g, 'second'],
  [/\b3rd\b/g, 'third'],
  [/(?<=\d) ?(?:["”]|'')/g, ' inch '],
  [/(?<=\d) ?(?:[x×*]|by) ?(?=\d)/g, ' by '],
  [/(?:\bx|×)(?=\d(?!\d))/g, ' x '],
  [/(?<=\b(?:\d+|x?s|m|l)) ?[-–] ?(?=\d|x*l\d?\b)/g, ' to '],
  [
    /\b([48])k(?= (uhd|ultra|hd|video|display|screen|resolution|smart|tv|camera))/g,
    'hd$1',
  ],
  [/&/g, ' and '],
  [/\+/g, ' plus '],
  [/%/g, ' percent '],
];

/** Abbreviations, Pidgin spellings, and slips that are words in their own right. */
export const spellings = formList(`
  the: d di de da th teh, you: u yu yhu yuh una unu yall, your: ur yur yr yuor,
  you are: youre, be: b, are: r, and: n nd, is: iz, this: dis diz ds, that: dat dt,
  these: dese, those: dose, them: dem, there: dere dia, then: den, with: wit wt wif,
  for: fr fo, from: frm, about: abt, but: bt, just: jst jus, also: oso, now: nw,
  please: pls plz plss pliz plis biko abeg abg jowo ejo ejoor kindly pleas pleasee,
  how: hw hou haw, much: mch moch mush muc mach, many: mny,
  how much: hm hmch hwmuch hwmch howmuch hmuch, how is: hows, how many: howmany,
  what: wat wht wot wetin watin wetn wats, what is: whats, which: wich whc whch,
  where: wer whr wia wher, where is: wheres, when: wen whn, it is: its, that is: thats,
  i am: im, i have: ive, i would: id, i will: ill, do not: dont, does not: doesnt,
  is not: isnt, let me: lemme, give me: gimme, want: wan wnt, want to: wanna,
  have: hv hav hve, get: gt, can: cn, need: nid, know: knw kno, like: lyk, dey: dy deh,
  price: prize prz prc pric, prices: prizes, price list: pricelist, amount: amt,
  available: avail avl avlb avbl avlbl availability, in stock: instock, still: stil stl,
  stock: stoke, remain: rem, quantity: qty, information: info, details: deets,
  good: gud gd, morning: morn mrng mornin, afternoon: aftn aftnoon, evening: evng evenin,
  good morning: gm, hello: helo hallo hellow hlo hi hy hey hii heyy hiya holla yo,
  thanks: thx tnx tanx thnks tnks thanx tks thks, thank: tnk thnk, welcome: wlcm,
  ok: okay okk oky okey k kk alright aiit aight alryt, o: oo oh ooh, na: naa nah,
  shey: sebi shebi, address: addy, location: loc, account: acct acc aza, number: num,
  colour: color colr, colours: colors, flavour: flavor, flavours: flavors, grey: gray,
  catalogue: catalog, jewellery: jewelry jewelries jewelleries, instagram: ig insta,
  facebook: fb, picture: pic pix, pictures: pics, something: smth sth, anything: anytin,
  tomorrow: tmrw tmr tomoro, birthday: bday, limited: ltd, medium: med, extra: xtra,
  xl2: xxl, xl3: xxxl, xl4: xxxxl, port harcourt: ph phc portharcourt, abuja: abj,
  pro max: promax, playstation 5: ps5, playstation 4: ps4, moi moi: moimoi moinmoin, moi: moin,
  2: two meji abuo biyu, 3: three meta ato uku, 4: four merin ano hudu, 5: five marun biyar,
  6: six, 7: seven, 8: eight, 9: nine, 10: ten mewa goma, 11: eleven, 12: twelve,
  13: thirteen, 14: fourteen, 15: fifteen, 16: sixteen, 17: seventeen, 18: eighteen,
  19: nineteen, 20: twenty, 30: thirty, 40: forty, 50: fifty, 60: sixty, 70: seventy,
  80: eighty, 90: ninety, 100: hundred
`);

/** Different words for one thing. They match each other in names and descriptions. */
export const synonyms = formList(`
  kid: child children childrens kiddie pikin, men: man male mens gent guy,
  women: woman female lady womens, large: big l, small: s, medium: m,
  gown: dress, trouser: pants, sneaker: trainers kicks, slipper: slides pams, tshirt: tee,
  cap: hat, bag: handbag, watch: wristwatch, sunglasses: shades, scarf: scarves,
  pie: pies, tie: ties, knife: knives, loaf: loaves, shelf: shelves, leaf: leaves, lash: eyelash, brow: eyebrow,
  perfume: perf parfum cologne, pedicure: pedi, manicure: mani, locs: dreadlocks dreads,
  moisturiser: moisturizer, tv: television, fridge: refrigerator, generator: gen,
  earphone: earpiece, earbud: buds, cv: resume, website: site, flyer: flier,
  photo: photograph photography, repair: fix, rent: rental hire, sew: sewn sow,
  register: registration reg, class: lesson training course tutorial,
  plantain: dodo, doughnut: donut, yoghurt: yogurt, shawarma: sharwama sharwarma shawama,
  garri: gari, ponmo: pomo kpomo, okra: okro, groundnut: peanut, barbecue: bbq barbeque,
  spicy: peppery pepperish, tyre: tire, original: authentic genuine, alcohol: alcoholic,
  wash: washable, adjust: adjustable, tokunbo: tokumbo, storage: rom,
  2: dual, replace: change, install: installation, consult: consultancy, tutor: tutoring,
  deodorant: deo, wardrobe: closet, sofa: couch, diaper: pampers nappy, bedsheet: bedspread,
  chocolate: choco, math: mathematics, laptop: lappy, online: virtual zoom
`);
