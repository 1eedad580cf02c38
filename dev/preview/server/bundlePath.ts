export const BUNDLE_PATH =
  '/dev/preview/index.bundle?platform=web&dev=true&unstable_transformProfile=hermes-stable';
