import { serializeArtwork } from './serialize';

describe('serializeArtwork', () => {
  it('separates compact arc flags', () => {
    expect(serializeArtwork([{ d: 'M1 1a2 2 0 01.5.5' }])).toEqual([{ d: 'M1 1a2 2 0 0 1 .5 .5' }]);
  });

  it('rounds coordinates and stroke widths to two decimal places', () => {
    expect(serializeArtwork([{ d: 'M0 0L1.234 5.678', strokeWidth: 1.456 }])).toEqual([
      { d: 'M0 0l1.23 5.68', strokeWidth: 1.46 },
    ]);
  });
});
