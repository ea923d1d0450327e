import { expect, it } from 'vitest';

import { createLocationValues, getCoordinates } from './location';

const position = { latitude: 51.5073509, longitude: -0.1277583 };
const singleColumnControl = { field: 'site' };
const twoColumnControl = { latitudeField: 'lat', longitudeField: 'lon' };

it('stores latitude,longitude in one column', () => {
  expect(createLocationValues(singleColumnControl, position)).toEqual({
    site: '51.507351,-0.127758',
  });
});

it('rounds two columns to their scale', () => {
  const values = createLocationValues({ ...twoColumnControl, scale: 4 }, position);
  expect(values).toEqual({ lat: '51.5074', lon: '-0.1278' });
});

it('clears both columns', () => {
  expect(createLocationValues(twoColumnControl, null)).toEqual({ lat: null, lon: null });
});

it('reads coordinates written with a space', () => {
  const coordinates = getCoordinates(singleColumnControl, { site: '51.5, -0.12' });
  expect(coordinates).toEqual({ latitude: '51.5', longitude: '-0.12' });
});

it.each(['91,0', '51,5,0,12', 'London', null])('finds no coordinates in %j', (site) => {
  expect(getCoordinates(singleColumnControl, { site })).toBeUndefined();
});
