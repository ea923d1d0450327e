/** From the Forms tab: opens a form while online, so that its first page is cached, and disconnects. */
export async function openFormThenDisconnect(phone, formName, firstRecordTitle) {
  await phone.tapText(formName);
  await phone.waitForText(firstRecordTitle);
  await phone.setAirplaneMode(true);
}

/** From a record list: saves `values`, given by input label. */
export async function editRecord(phone, recordTitle, values) {
  await phone.tapText(recordTitle);
  for (const [label, value] of Object.entries(values)) await phone.fill(label, value);
  await phone.tap('Save');
  await phone.getTappable('New record').waitFor();
}

/** Waits until no toast covers the header. */
export function waitForToastEnd(phone) {
  return phone.page
    .locator('[data-testid="toast"]:not([aria-hidden="true"])')
    .waitFor({ state: 'detached' });
}
