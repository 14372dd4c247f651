import Share from 'react-native-share';

import { createDeviceShare } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const WAV_OPTIONS = { type: 'audio/x-wav', failOnCancel: false };

describe('the device’s share sheet', () => {
  it('offers a mixdown as a single file, with its address unchanged', async () => {
    const url = 'file:///cache/50%25%20%231.wav';
    await createDeviceShare().open([url]);
    expect(Share.open).toHaveBeenLastCalledWith({ url, ...WAV_OPTIONS });
  });

  it('offers stems together', async () => {
    const urls = ['file:///cache/Test_Drums.wav', 'file:///cache/Test_Bass.wav'];
    await createDeviceShare().open(urls);
    expect(Share.open).toHaveBeenLastCalledWith({ urls, ...WAV_OPTIONS });
  });
});
