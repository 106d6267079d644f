import { createDemoPdf } from '../../dev/api/demoPdf';
import { extractPdfPages } from '../support/reports/extractPdfPages';

test('the demo PDF is a readable page that names the command for real PDFs', async () => {
  expect(await extractPdfPages(createDemoPdf())).toEqual([expect.stringContaining('npm run dev')]);
});
