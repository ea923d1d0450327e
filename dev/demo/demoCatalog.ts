/** Invented names from which the demo rows are built. */

export const SITES = [
  'Boiler room',
  '東京第二倉庫',
  'Склад № 3',
  'Pump house 4',
  'Loading dock',
  'Cold store',
  '上海浦东仓库',
  '부산 물류센터',
  'Kühlhaus Süd',
];

export const INSPECTORS = ['Mei Tanaka', 'Dana Reyes', 'Ivan Orlov', 'Min-jun Park'];

export const FAULTS = [
  'Seal on the outlet valve is leaking',
  '圧力計のガラスにひび割れ',
  'Коррозия на входном фланце',
  '安全阀需要重新校准',
  '배수 밸브 교체 필요',
];

export const CUSTOMERS = [
  'Harbour Foods',
  'Bäckerei Köhler',
  'すし処 まつもと',
  'Кафе «Самовар»',
  '金龙酒家',
  '서울식당',
  'Green Lane Deli',
  'Trattoria da Lucia',
];

export const PRODUCTS = [
  { name: 'Olive oil, 5 L', priceInCents: 3890 },
  { name: 'Sea salt, 1 kg', priceInCents: 215 },
  { name: 'Bay leaves', priceInCents: 250 },
  { name: 'Basmati rice, 10 kg', priceInCents: 2475 },
  { name: '醤油 (soy sauce), 1.8 L', priceInCents: 840 },
  { name: 'Гречка (buckwheat), 5 kg', priceInCents: 1190 },
  { name: '고추장 (chilli paste), 3 kg', priceInCents: 1860 },
  { name: '龙井茶 (green tea), 250 g', priceInCents: 1425 },
  { name: 'Plum tomatoes, 2.5 kg', priceInCents: 410 },
  { name: 'Bread flour, 16 kg', priceInCents: 1730 },
  { name: 'Black pepper, 500 g', priceInCents: 975 },
  { name: 'Lemons, each', priceInCents: 110 },
];
