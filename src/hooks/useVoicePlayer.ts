import { useMutation } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';

import { useMediaUri } from './useMediaUri';

export interface VoicePlayer {
  /** False until the file is on this phone. */
  isAvailable: boolean;
  isPlaying: boolean;
  /** Plays from the start, or pauses. */
  togglePlayback(): void;
}

export function useVoicePlayer(fileName: string): VoicePlayer {
  const uri = useMediaUri(fileName);
  const player = useAudioPlayer(uri);
  const { playing } = useAudioPlayerStatus(player);
  const playback = useMutation({
    async mutationFn() {
      // While recording is allowed, iOS plays through the earpiece.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      await player.seekTo(0);
      player.play();
    },
  });
  return {
    isAvailable: uri !== null,
    isPlaying: playing,
    togglePlayback: () => (playing ? player.pause() : playback.mutate()),
  };
}
