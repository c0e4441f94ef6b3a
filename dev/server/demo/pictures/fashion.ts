import {
  at,
  box,
  dot,
  inStudio,
  line,
  onColour,
  oval,
  repeat,
  shadow,
  shape,
} from './canvas';

const GOLD = '#E9B44C';
const INDIGO = '#22306E';
const FOLD = '#00000030';

function cloth(
  id: string,
  side: number,
  colour: string,
  motif: string,
): string {
  return `<pattern id="${id}" width="${side}" height="${side}" patternUnits="userSpaceOnUse">${box(
    [0, 0, side, side],
    0,
    colour,
  )}${motif}</pattern>`;
}

const ankara = cloth(
  'ankara',
  40,
  '#F08A1D',
  dot(20, 20, 15, '#0B6E6E') +
    dot(20, 20, 10, '#FFE08A') +
    dot(20, 20, 5, '#B3203B') +
    shape('M0 0h8l-8 8zM40 0v8l-8-8zM0 40v-8l8 8zM40 40h-8l8-8z', '#3A1A12'),
);
const adire = cloth(
  'adire',
  40,
  INDIGO,
  dot(20, 20, 13, '#B9C8F2') +
    dot(20, 20, 11, INDIGO) +
    dot(20, 20, 7, '#EEF2FF') +
    dot(20, 20, 5, INDIGO) +
    dot(2, 2, 2, '#EEF2FF'),
);
const asoOke = cloth(
  'asoOke',
  32,
  '#8E1B4B',
  box([4, 0, 7, 32], 0, GOLD) +
    box([15, 0, 2, 32], 0, '#FBE9D0') +
    box([22, 0, 5, 32], 0, '#4A0F2B'),
);

const hanger =
  line('M200 72V58c16-4 14-24 0-24-7 0-11 5-11 10', '#6B5B4D', 4) +
  line('M150 92l50-20 50 20', '#B58452', 8);

export const maxiDress = inStudio(
  '#FCE3CF',
  ankara,
  shadow(372, 110),
  hanger,
  shape(
    'M168 80q32 42 64 0l22 6q30 14 34 50l-36 10-10-16-12 52q52 74 76 166-106 30-212 0 24-92 76-166l-12-52-10 16-36-10q4-36 34-50z',
    'url(#ankara)',
  ),
  line('M182 200q-22 70-34 154M218 200q22 70 34 154M200 204v154', FOLD, 4),
  box([166, 172, 68, 18], 5, '#3A1A12'),
  dot(200, 181, 6, GOLD),
);

export const adireShirt = inStudio(
  '#DCE6F7',
  adire,
  shadow(356, 96),
  hanger,
  shape(
    'M172 80h56l52 22 48 76-44 26-16-26v152q-68 14-136 0V178l-16 26-44-26 48-76z',
    'url(#adire)',
  ),
  line('M200 112v220', '#16204D', 12),
  shape('M172 78h56l-28 36z', '#101838'),
  shape('M172 76l28 38-24 16-18-42zM228 76l-28 38 24 16 18-42z', '#EEF2FF'),
  repeat(5, n => dot(200, 140 + n * 40, 3.5, '#fff')),
);

export const agbada = inStudio(
  '#E4EFE3',
  shadow(366, 130),
  hanger,
  box([160, 300, 36, 58], 4, '#0C4A38'),
  box([204, 300, 36, 58], 4, '#0C4A38'),
  shape(
    'M172 80q28 22 56 0l70 18q50 80 56 190l-72 10v24H118v-24l-72-10q6-110 56-190z',
    '#14684F',
  ),
  line(
    'M122 104q-12 90-4 194M278 104q12 90 4 194M104 124q-22 80-22 164M296 124q22 80 22 164',
    FOLD,
    5,
  ),
  line('M170 84q30 34 60 0M156 92v110l44 48 44-48V92', GOLD, 5),
  line('M200 128l28 44-28 48-28-48zM200 152l12 20-12 22-12-22z', GOLD, 4),
  repeat(
    6,
    n => dot(144, 104 + n * 20, 3, GOLD) + dot(256, 104 + n * 20, 3, GOLD),
  ),
);

export const kaftan = inStudio(
  '#F3E1E4',
  shadow(370, 90),
  hanger,
  shape(
    'M176 78q24 22 48 0l46 18q26 70 40 168l-32 6-20-106 6 192H136l6-192-20 106-32-6q14-98 40-168z',
    '#6E1730',
  ),
  line(
    'M176 82q24 24 48 0M200 96v92M94 254l28 5M306 254l-28 5M220 140h26',
    GOLD,
    5,
  ),
  line('M142 164l2-40M258 164l-2-40M170 230l-4 120M230 230l4 120', FOLD, 4),
  repeat(4, n => dot(200, 112 + n * 22, 5, '#FBE9D0')),
);

export const wrapSkirt = inStudio(
  '#FBEFD2',
  asoOke,
  shadow(350, 120),
  shape(
    'M148 96h104q40 110 62 226-114 30-228 0 22-116 62-226z',
    'url(#asoOke)',
  ),
  shape('M240 104q-10 140-110 227l-44-9q22-116 62-226z', '#00000024'),
  box([144, 78, 112, 26], 6, '#4A0F2B'),
  line(
    'M244 92q50-44 52-10t-52 10q34 40 30 96M244 92q4 50-8 80',
    '#4A0F2B',
    11,
  ),
);

export const toteBag = inStudio(
  '#D8F0EC',
  ankara,
  shadow(344, 116),
  line('M156 160c-6-130 94-130 88 0', '#6B3A1E', 11),
  shape('M88 148h224l-18 180q-2 12-14 12H120q-12 0-14-12z', 'url(#ankara)'),
  shape('M103 298h194l-3 30q-2 12-14 12H120q-12 0-14-12z', '#6B3A1E'),
  box([86, 142, 228, 14], 5, '#6B3A1E'),
  repeat(
    2,
    n =>
      box([146 + n * 88, 148, 20, 40], 8, '#6B3A1E') +
      dot(156 + n * 88, 174, 4, GOLD),
  ),
);

function strand(beads: number, rx: number, drop: number): string {
  return repeat(beads, n => {
    const angle = -0.9 + (n / (beads - 1)) * (Math.PI + 1.8);
    const y = 84 + drop * (Math.sin(angle) + 0.78);
    return at(
      200 + rx * Math.cos(angle),
      y,
      0,
      dot(0, 0, 11, '#B92A1C'),
      dot(-1, -1, 9, '#E8492F'),
      dot(-4, -4, 3, '#FFB59E'),
    );
  });
}

export const coralBeads = inStudio(
  '#F6E7DA',
  line('M128 82q72-56 144 0', GOLD, 4),
  dot(200, 54, 7, GOLD),
  strand(30, 118, 140),
  strand(25, 96, 122),
  strand(21, 74, 104),
  dot(200, 269, 15, GOLD),
  dot(195, 264, 4, '#FFF3CE'),
);

export const cap = inStudio(
  '#E6E2F5',
  asoOke,
  shadow(364, 90),
  shape('M170 270h60q0 56 50 90H120q50-34 50-90z', '#CDB99F'),
  oval(200, 222, 72, 88, '#E5D4BB'),
  shape(
    'M122 200l2-104q4-46 70-44 80 2 84 70v78q-78-22-156 0z',
    'url(#asoOke)',
  ),
  shape('M160 66q60 80 118 104v-60z', '#00000055'),
  shape('M160 57q120-34 166 96 2 22-24 16-86-26-142-112z', 'url(#asoOke)'),
  line('M162 60q56 84 140 109M126 198q74-22 148 0', '#4A0F2B', 8),
);

const slide =
  shape(
    'M0-128c60 0 56 84 42 136-8 44 12 118-42 118S-34 52-42 8C-56-44-60-128 0-128z',
    '#5A2E16',
  ) +
  shape(
    'M0-120c52 0 48 78 35 126-8 44 11 112-35 112S-27 50-35 6C-48-42-52-120 0-120z',
    '#DDA968',
  ) +
  line('M-44-66L40-8', '#7B3516', 26) +
  line('M44-66L-40-8', '#9C4A1F', 26) +
  dot(0, -36, 7, GOLD);

export const leatherSlides = inStudio(
  '#E3EBD9',
  at(138, 204, -7, slide),
  at(262, 198, 7, slide),
);

export const foldedCloth = inStudio(
  '#F9DFE6',
  ankara,
  adire,
  asoOke,
  shadow(316, 140),
  ...['adire', 'asoOke', 'ankara'].map((id, n) => {
    const [x, y, width] = [66 + n * 12, 246 - n * 68, 268 - n * 24];
    return (
      box([x, y, width, 66], 28, `url(#${id})`) +
      line(`M${x + 44} ${y + 36}H${x + width - 3}`, '#00000066', 5)
    );
  }),
);

export const fashionLogo = onColour(
  INDIGO,
  repeat(12, n => at(200, 200, n * 30, oval(0, -112, 13, 26, '#EEF2FF'))),
  dot(200, 200, 66, GOLD),
  dot(200, 200, 44, INDIGO),
  dot(200, 200, 22, '#EEF2FF'),
);
