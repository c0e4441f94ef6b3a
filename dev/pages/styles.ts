import {
  MIN_TOUCH_TARGET,
  colors,
  radii,
  shadows,
  space,
  textSizes,
  tones,
} from '@rumfa/contract';

const toneRules = Object.entries(tones).map(
  ([name, { fill, text }]) => `.${name}{background:${fill};color:${text}}`,
);

export const styles = `
*{box-sizing:border-box;margin:0}
body{background:${colors.page};color:${colors.ink};font:${
  textSizes.body
}px/1.5 'DM Sans',Inter,system-ui,sans-serif;overflow-wrap:anywhere}
a{color:${colors.deepPink}}
:focus-visible{outline:2px solid ${colors.pink};outline-offset:2px}
header{background:${colors.navy};color:${colors.white};border-radius:0 0 ${
  radii.hero
}px ${radii.hero}px}
header p,header .label{color:${colors.muted}}
header>div,main{display:grid;gap:${
  space.md
}px;max-width:1120px;margin:auto;padding:${space.xl}px ${space.lg}px}
header.narrow>div,main.narrow{max-width:440px}
header.narrow>div{gap:${space.xs}px}
h1{font-size:${textSizes.total}px;line-height:1.25}
h2{font-size:${textSizes.header}px}
ul{list-style:none;padding:0}
li{padding:${space.md}px 0;border-top:1px solid ${colors.line}}
li:last-child{padding-bottom:0}
.label{font-size:${
  textSizes.label
}px;font-weight:700;letter-spacing:.08em;text-transform:uppercase;color:${
  colors.grey
}}
.hint{color:${colors.grey};font-size:${textSizes.support}px}
.figure{font:700 ${textSizes.figure}px/1.3 Inter,system-ui,sans-serif}
.code{font:700 ${
  textSizes.total
}px/1.3 Inter,system-ui,sans-serif;letter-spacing:.12em;user-select:all;padding:${
  space.xs
}px ${space.md}px;border-radius:${radii.tag}px;justify-self:start}
.message{white-space:pre-line}
.columns{display:grid;gap:${
  space.md
}px;align-items:start;grid-template-columns:repeat(auto-fit,minmax(min(100%,400px),1fr))}
.stack,.card{display:grid;gap:${space.md}px;grid-template-columns:minmax(0,1fr)}
li.stack{gap:${space.sm}px}
.card{background:${colors.white};border-radius:${radii.card}px;box-shadow:${
  shadows.card
};padding:${space.lg}px}
.row{display:flex;flex-wrap:wrap;gap:${space.sm}px;align-items:end}
.row.apart{justify-content:space-between;align-items:center}
.details{background:${colors.inset};border-radius:${radii.control}px;padding:${
  space.md
}px}
dt{color:${colors.grey}}
dd{font-weight:700}
label{display:grid;gap:${space.xs}px;flex:1 1 130px;font-size:${
  textSizes.support
}px;font-weight:700}
input,select,button,.button{min-height:${MIN_TOUCH_TARGET}px;border-radius:${
  radii.control
}px;font:inherit;font-size:${textSizes.body}px}
input,select{width:100%;padding:0 ${space.md}px;border:1px solid ${
  colors.disabled
};background:${colors.inset};color:inherit;font-weight:400}
button,.button{display:inline-flex;align-items:center;justify-content:center;padding:0 ${
  space.lg
}px;border:0;background:${colors.tint};color:${
  colors.deepPink
};font-weight:700;text-decoration:none;cursor:pointer}
button:active,.button:active{opacity:.75}
header .button{background:${colors.glass};color:${colors.white}}
.primary,header .primary{background:${colors.deepPink};color:${colors.white}}
.quiet{background:none;color:${colors.grey}}
.notice{padding:${space.md}px;border-radius:${radii.control}px}
.pill{padding:2px ${space.sm}px;border-radius:${radii.pill}px;font-size:${
  textSizes.caption
}px;font-weight:700;white-space:nowrap}
${toneRules.join('')}
`;
