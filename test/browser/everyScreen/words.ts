const filling = (length: number, words: string) =>
  `${words} `.normalize().repeat(20).slice(0, length).trim();

/** Yoruba and Hausa text, about as long as each field allows. */
export const long = {
  store: filling(60, 'Ọláìyá Ƙasuwar Ɗanɓatta Aṣọ Òkè àti Ẹ̀wù Ìbílẹ̀'),
  handle: 'olaiya-kasuwar-danbatta-asooke',
  city: filling(60, 'Ìjẹ̀bú-Òde Ƙofar Ɗanagundi'),
  area: filling(60, 'Ọ̀ṣun Ṣàgámù Ƙaura Ɓurji'),
  address: filling(200, '14 Adéọlá Ọdẹ́kù Close, bayan Ƙofar Ɗanagundi,'),
  item: filling(80, 'Agbádá Aṣọ Òkè Ẹlẹ́wà mai Ɗinkin Ƙube da Ɓakin Zare'),
  sizedItem: filling(80, 'Bùbá àti Ṣòkòtò na Ƴan Ƙasa'),
  option: filling(40, 'Títóbi Jùlọ Ƙato'),
  service: filling(80, 'Gèlè Wíwé fún Ìgbéyàwó da Ƙunshi'),
  unbroken: 'ƘwaryaỌ̀ṣọ́'.normalize().repeat(7),
  buyer: filling(80, 'Olúwáṣèyífúnmi Ɗanjuma Adébọ̀wálé-Ƙanƙara'),
  email: 'oluwaseyifunmi.danjuma.adebowale.kankara@correspondence.example.com',
  note: filling(300, 'Ẹ jọ̀wọ́, aṣọ náà ti ya. Ɗinkin ya ɓaci a ƙasa.'),
};

export const LARGEST_AMOUNT = '₦99,999,999.99';
