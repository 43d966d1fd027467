import { getCaptureRotationDegrees } from '@adapters/device/captureRotation';

it.each([
  ['upright', 6, false, 0],
  ['tipped to the left', 1, true, 90],
  ['tipped to the right', 3, true, 270],
  ['upside down', 8, false, 180],
  ['upright, whose camera rotates the pixels', 1, false, 0],
])(
  'turns the capture of a phone held %s to match the viewfinder',
  (_, orientation, isLandscape, expectedDegrees) => {
    expect(getCaptureRotationDegrees(orientation, isLandscape)).toBe(expectedDegrees);
  }
);
