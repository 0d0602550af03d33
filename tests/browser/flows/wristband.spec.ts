import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

// Without the binary, the library would download it.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

// About the 203 dots per inch of a thermal label printer.
test.use({ deviceScaleFactor: 2 });

test('the QR code of a rendered wristband finds its patient', async ({ page }) => {
  const hospital = await createHospital();
  const { api } = hospital.doctor;
  const { beds } = await createWard(hospital);
  const visit = await admitPatient(hospital, beds[0], { patient: { name: 'सुनीता पाटिल' } });
  await page.setContent((await api.get(`/visits/${visit.id}/documents/wristband`)).data.html);

  const [barcode] = await readBarcodes(await page.screenshot(), { formats: ['QRCode'] });

  const [, patientId] = barcode.text.match(/^wardbook:patient:(.+)$/);
  expect((await api.get(`/patients/${patientId}`)).data.name).toBe('सुनीता पाटिल');
});
