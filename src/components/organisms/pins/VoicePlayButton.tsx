import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@components/atomic/IconAction';
import { useVoicePlayer } from '@hooks/useVoicePlayer';

interface VoicePlayButtonProps {
  fileName: string;
}

export function VoicePlayButton({ fileName }: VoicePlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const player = useVoicePlayer(fileName);
  return (
    <IconAction
      icon={player.isPlaying ? 'pause-circle' : 'play-circle'}
      color='primary'
      label={t(player.isPlaying ? 'pins.voice.pause' : 'pins.voice.play')}
      isDisabled={!player.isAvailable}
      onPress={() => player.togglePlayback()}
    />
  );
}
