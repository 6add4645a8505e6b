// jest-expo has no AudioPlayer class, so importing the real package throws.
const player = { replace: jest.fn(), play: jest.fn() };

export const setAudioModeAsync = jest.fn(async () => undefined);
export const useAudioPlayer = jest.fn(() => player);
export const useAudioPlayerStatus = jest.fn(() => ({ playing: false }));
