const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Positions in `cellXfs` below. */
export const styles = { count: 0, text: 1, money: 2, time: 3, title: 4 };

function relationships(targets: Record<string, string>): string {
  const listed = Object.entries(targets)
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${
          index + 1
        }" Type="${RELATION}/${type}" Target="${target}"/>`,
    )
    .join('');
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${listed}</Relationships>`;
}

/** The files that every one-sheet workbook has, by their path in its zip. */
export const fixedParts: Record<string, string> = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${MEDIA}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${MEDIA}.styles+xml"/>
    <Override PartName="/${SHEET_PATH}" ContentType="${MEDIA}.worksheet+xml"/>
  </Types>`,
  '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relationships({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATION}">
    <sheets><sheet name="Rumfa" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
  'xl/styles.xml': `<styleSheet xmlns="${MAIN}">
    <numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd hh:mm"/></numFmts>
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf/></cellStyleXfs>
    <cellXfs count="5">
      <xf numFmtId="0"/>
      <xf numFmtId="49" applyNumberFormat="1"/>
      <xf numFmtId="4" applyNumberFormat="1"/>
      <xf numFmtId="164" applyNumberFormat="1"/>
      <xf numFmtId="0" fontId="1" applyFont="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`,
};

export function sheetOpening(columnCount: number): string {
  return `<worksheet xmlns="${MAIN}">
    <cols><col min="1" max="${columnCount}" width="20" customWidth="1"/></cols>
    <sheetData>`;
}

export const SHEET_CLOSING = '</sheetData></worksheet>';
