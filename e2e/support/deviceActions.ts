const PASSWORD = 'valve-7';

const SIGNATURE_STROKES = [
  [
    [0.12, 0.62],
    [0.2, 0.4],
    [0.23, 0.62],
    [0.32, 0.48],
    [0.36, 0.62],
    [0.46, 0.5],
    [0.5, 0.6],
    [0.6, 0.42],
    [0.62, 0.6],
    [0.88, 0.52],
  ],
  [
    [0.2, 0.66],
    [0.82, 0.64],
  ],
];

/** From Settings, without a password. */
export async function setPassword(phone) {
  await phone.tap(/Device password/);
  await phone.fill('New password', PASSWORD);
  await phone.fill('Repeat new password', PASSWORD);
  await phone.tap('Set password');
  await phone.waitForText('On · change or remove');
}

export function leaveApp(phone, minutes) {
  return phone.controlDevice(({ lifecycle, clock }, durationMs) => {
    lifecycle.setActivity('background');
    clock.skipTime(durationMs);
    lifecycle.setActivity('active');
  }, minutes * 60_000);
}

/** Enters a wrong password on the lock screen, and waits for `message`. */
export async function failUnlock(phone, message) {
  await phone.fill('Password', 'wrong');
  await phone.tap('Unlock');
  await phone.waitForText(message);
}

/** On the open signature pad. */
export async function drawSignature(phone) {
  const canvas = phone.page.getByLabel('Signature area');
  for (const stroke of SIGNATURE_STROKES) await phone.drag(canvas, stroke);
}

/** Pairs, and opens the page of a new inspection that has the capture controls. */
export async function openEvidencePage(phone, connector) {
  await phone.pair(connector.address);
  await phone.tapText('Inspections');
  await phone.tap('New record');
  await phone.tap(/^Evidence/);
}
