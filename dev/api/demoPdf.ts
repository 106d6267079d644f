const PAGE_CONTENT = `BT /Font 14 Tf 20 TL 56 770 Td
(This demo runs without a server, and the server is what makes PDFs.) Tj
(Start Lidmark with npm run dev to export this one.) '
ET`;

const OBJECTS = [
  '<< /Type /Catalog /Pages 2 0 R >>',
  '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /Font 5 0 R >> >> >>',
  `<< /Length ${PAGE_CONTENT.length} >>\nstream\n${PAGE_CONTENT}\nendstream`,
  '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
];

/** One page that says where the real file comes from. The server's PDF code needs Node. */
export function createDemoPdf(): Uint8Array {
  const entryCount = OBJECTS.length + 1;
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  OBJECTS.forEach((object, index) => {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + offsetTable + trailer);
}
