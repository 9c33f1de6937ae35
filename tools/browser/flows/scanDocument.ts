import type { SampleDocument } from '../../../dev/sample/generateDocuments';
import type { DeviceDriver } from '../DeviceDriver';
import { renderDocumentImage } from '../renderDocumentImage';

/** From Home. `categoryName` is singular, such as "Credit card". */
export async function openScanner(device: DeviceDriver, categoryName: string): Promise<void> {
  await device.pressButton('Add record');
  await device.pressButton(categoryName);
  await device.pressButton('Scan');
}

export async function showDocumentToCamera(
  device: DeviceDriver,
  sampleDocument: Pick<SampleDocument, 'layout' | 'lines'>,
): Promise<void> {
  const page = await device.page.context().browser()!.newPage();
  const buffer = await renderDocumentImage(page, sampleDocument).finally(() => page.close());
  await device.showImageToCamera({ mimeType: 'image/png', buffer });
}
