import { ApiError } from '../apiError';

describe('ApiError.isRefusal', () => {
  it.each([
    [402, 'project_limit'],
    [422, 'invalid_request'],
    [413, 'http_error'],
  ])('is true for status %s and code %s', (status, code) => {
    expect(new ApiError(status, code).isRefusal).toBe(true);
  });

  it.each([
    [null, 'network'],
    [401, 'invalid_token'],
    [429, 'rate_limited'],
    [500, 'internal_error'],
    [404, 'http_error'],
  ])('is false for status %s and code %s', (status, code) => {
    expect(new ApiError(status, code).isRefusal).toBe(false);
  });
});
