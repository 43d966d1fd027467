import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PillButton } from '@components/atomic/PillButton';
import { ActionSheet } from '@components/dialogs/ActionSheet';
import { ExportSheet } from '@components/dialogs/ExportSheet';
import { PostSheet } from '@components/dialogs/PostSheet';
import { ACTION_BAR_ITEM, ActionBar } from '@components/molecules/ActionBar';
import { PermissionNotice } from '@components/molecules/PermissionNotice';
import { CoinAmount } from '@components/organisms/coins/CoinAmount';
import type { Comparison } from '@domain/entities';
import { EXPORT_COSTS } from '@domain/exports';
import { usePermission } from '@hooks/usePermission';
import { useSavePinnedPhoto } from '@hooks/useSavePinnedPhoto';
import { layout } from '@styles/layout';

const EXPORT_CHOICES = [
  { type: 'pair', icon: 'image-multiple-outline' },
  { type: 'remakeSheet', icon: 'file-document-outline' },
] as const;

/** On a narrower screen the three buttons fit in one row only without icons. */
const MIN_WIDTH_FOR_ICONS = 375;

type OpenSheet = 'exportChoice' | 'pair' | 'remakeSheet' | 'post' | null;

interface TwinFrameActionsProps {
  comparison: Comparison;
}

export function TwinFrameActions({ comparison }: TwinFrameActionsProps): ReactElement {
  const { t } = useTranslation();
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const photoPermission = usePermission('savePhotos');
  const savePinnedPhoto = useSavePinnedPhoto();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const closeSheet = () => setOpenSheet(null);

  async function savePhoto(): Promise<void> {
    if (await photoPermission.request()) {
      savePinnedPhoto.mutate(comparison);
    }
  }

  const button = { variant: 'tonal', style: ACTION_BAR_ITEM } as const;
  return (
    <>
      {photoPermission.isDenied && (
        <View style={layout.gutter}>
          <PermissionNotice permission='savePhotos' />
        </View>
      )}
      <ActionBar>
        <PillButton
          {...button}
          icon={showsIcons ? 'tray-arrow-down' : undefined}
          label={t('twinFrame.save')}
          isLoading={savePinnedPhoto.isPending}
          onPress={() => void savePhoto()}
        />
        <PillButton
          {...button}
          icon={showsIcons ? 'export-variant' : undefined}
          label={t('twinFrame.export')}
          onPress={() => setOpenSheet('exportChoice')}
        />
        <PillButton {...button} label={t('twinFrame.post')} onPress={() => setOpenSheet('post')} />
      </ActionBar>
      {openSheet === 'exportChoice' && (
        <ActionSheet
          title={t('twinFrame.export')}
          onClose={closeSheet}
          actions={EXPORT_CHOICES.map(({ type, icon }) => ({
            icon,
            title: t(`exportFiles.types.${type}`),
            description: t(`twinFrame.exportDescriptions.${type}`),
            trailing: <CoinAmount amount={EXPORT_COSTS[type]} />,
            trailingLabel: t('coins.count', { count: EXPORT_COSTS[type] }),
            onPress: () => setOpenSheet(type),
          }))}
        />
      )}
      {(openSheet === 'pair' || openSheet === 'remakeSheet') && (
        <ExportSheet
          request={{ type: openSheet, remakeId: comparison.remake.id }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'post' && <PostSheet comparison={comparison} onClose={closeSheet} />}
    </>
  );
}
