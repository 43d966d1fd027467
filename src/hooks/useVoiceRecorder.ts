import { useMutation } from '@tanstack/react-query';
import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
  type RecordingStatus,
} from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';

import { AppError } from '@domain/AppError';
import { MAX_VOICE_NOTE_SECONDS } from '@domain/pins';
import { importVoiceNote } from '@services/media/importMedia';

import { useKitchen } from './useKitchen';

export interface VoiceRecorder {
  isRecording: boolean;
  remainingSeconds: number;
  error: Error | null;
  /** Ends the recording early and keeps it. */
  stop(): void;
}

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};
const STATE_INTERVAL_MS = 200;
const INLINE_ERROR = { showsErrorInline: true };

/**
 * Records from mount until `stop` or the time limit, then reports the stored file's name.
 * Unmounting discards the recording. The microphone permission must have been granted.
 */
export function useVoiceRecorder(onRecorded: (fileName: string) => void): VoiceRecorder {
  const kitchen = useKitchen();
  const storing = useMutation({
    mutationFn({ url, error }: RecordingStatus) {
      if (!url) {
        throw new AppError('recording_failed', `recorder finished without a file: ${error}`);
      }
      return importVoiceNote(kitchen, url);
    },
    onSuccess: fileName => onRecorded(fileName),
    meta: INLINE_ERROR,
  });
  // The listener runs after `stop` and after the time limit alike.
  const recorder = useAudioRecorder(RECORDING_OPTIONS, status => {
    if (status.isFinished) {
      storing.mutate(status);
    }
  });
  const { isRecording, durationMillis } = useAudioRecorderState(recorder, STATE_INTERVAL_MS);

  const starting = useMutation({
    async mutationFn() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: MAX_VOICE_NOTE_SECONDS });
    },
    meta: INLINE_ERROR,
  });
  const stopping = useMutation({ mutationFn: () => recorder.stop(), meta: INLINE_ERROR });

  const startRecording = useEffectEvent(() => starting.mutate());
  useEffect(() => startRecording(), []);

  return {
    isRecording: isRecording && stopping.isIdle,
    remainingSeconds: Math.max(0, MAX_VOICE_NOTE_SECONDS - Math.floor(durationMillis / 1000)),
    error: starting.error ?? stopping.error ?? storing.error,
    stop: () => stopping.mutate(),
  };
}
