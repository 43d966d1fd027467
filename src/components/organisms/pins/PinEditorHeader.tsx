import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@components/atomic/IconAction';
import { PillButton } from '@components/atomic/PillButton';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { MAX_PIN_COUNT } from '@domain/pins';
import { useBackButton } from '@hooks/useBackButton';
import type { GhostPins } from '@hooks/useGhostPins';
import type { PinEditor } from '@hooks/usePinEditor';
import { toggleGhostPins } from '@stores/ghostPinStore';

interface PinEditorHeaderProps {
  editor: PinEditor;
  ghosts: GhostPins;
}

export function PinEditorHeader({ editor, ghosts }: PinEditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function leaveEditor(): Promise<void> {
    if (await editor.leaveForm()) {
      navigation.goBack();
    }
  }
  useBackButton(editor.form.draft && (() => void editor.leaveForm()));

  return (
    <ScreenHeader
      exit='close'
      title={t('pins.title')}
      subtitle={t('pins.count', { pinCount: editor.pins.length, maxCount: MAX_PIN_COUNT })}
      onExit={() => void leaveEditor()}
    >
      <IconAction
        icon='undo'
        label={t('common.undo')}
        isDisabled={!editor.canUndo}
        onPress={() => editor.undo()}
      />
      <IconAction
        icon={ghosts.isVisible ? 'ghost-outline' : 'ghost-off-outline'}
        color={ghosts.isVisible ? 'primary' : 'onSurface'}
        label={t('pins.ghosts')}
        isChecked={ghosts.isVisible}
        isDisabled={!ghosts.isAvailable}
        onPress={toggleGhostPins}
      />
      <PillButton variant='text' label={t('common.done')} onPress={() => void leaveEditor()} />
    </ScreenHeader>
  );
}
