import { importForms } from '@rowpad/connector/forms/importForms';

import { inspectionsDesign } from '../../dev/demo/inspectionsDesign';
import { describeScreen } from './describeScreen';

const LABELS_BY_CONTROL_ID = {
  details: 'Anlagenstammdaten',
  evidence: '写真と位置情報の記録',
  sign_off: 'Abschlussbestätigung',
  asset_tag: 'Betriebsmittelkennzeichnung laut Typenschild',
  site: '点検を実施した事業所または倉庫の名称',
  pressure: 'Höchstzulässiger Betriebsüberdruck am Sicherheitsventil (bar)',
  guard_rail_secure: 'Absturzsicherungsgeländer ordnungsgemäß befestigt und unbeschädigt',
};
const RESULT_OPTIONS = [
  'Ohne Beanstandung bestanden',
  'Nachprüfung erforderlich',
  '不合格（使用停止）',
];
const FORM_NAME = 'Wiederkehrende Druckbehälterprüfungen nach Betriebssicherheitsverordnung';

function translateControl(control) {
  const translated = { ...control, label: LABELS_BY_CONTROL_ID[control.id] ?? control.label };
  if (control.id !== 'result') return translated;
  return { ...translated, options: RESULT_OPTIONS, defaultValue: RESULT_OPTIONS[0] };
}

describeScreen('long labels', {
  async 'in German and Japanese'({ phone, connector, capture }) {
    const controls = inspectionsDesign.controls.map(translateControl);
    await importForms(connector.dataDirectory, [
      { ...inspectionsDesign, name: FORM_NAME, controls },
    ]);
    await phone.pair(connector.address);
    await phone.waitForText(FORM_NAME);
    await capture('forms');
    await phone.tapText(FORM_NAME);
    await phone.waitForText('A-1042');
    await capture('list');
    await phone.tapText('A-1042');
    await phone.getTappable('More actions').waitFor();
    await capture('editor');
    await phone.tap(RESULT_OPTIONS[1]);
    await phone.getTappable(LABELS_BY_CONTROL_ID.guard_rail_secure).scrollIntoViewIfNeeded();
    await capture('options');
  },
});
