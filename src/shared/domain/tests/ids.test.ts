import { deriveId } from '../ids';

describe('deriveId', () => {
  it('returns the RFC 4122 version 5 id of its joined parts', () => {
    expect(deriveId('alert', 'project', 1000)).toBe('474f5699-ce55-5ba9-a354-742486bd526b');
  });
});
