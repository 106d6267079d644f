import PDFParser from 'pdf2json';

/** Returns the text of each page, with one space between the runs of text. */
export function extractPdfPages(bytes: Uint8Array): Promise<string[]> {
  const parser = new PDFParser();
  return new Promise((resolve, reject) => {
    parser.on('pdfParser_dataError', reject);
    parser.on('pdfParser_dataReady', ({ Pages }) =>
      resolve(
        Pages.map(({ Texts }) =>
          Texts.flatMap(({ R }) => R.map(({ T }) => decodeURIComponent(T))).join(' '),
        ),
      ),
    );
    parser.parseBuffer(Buffer.from(bytes.slice().buffer));
  });
}
