import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@components/dialogs/ActionSheet';
import { ReportSheet } from '@components/dialogs/ReportSheet';
import { SnapshotRemovalDialog } from '@components/dialogs/SnapshotRemovalDialog';
import { SnapshotViewer } from '@components/dialogs/SnapshotViewer';
import type { Snapshot } from '@hooks/useSnapshotList';

/** What is open above a list of posts. The screen holds it, because list rows are recycled. */
export interface SnapshotOverlay {
  type: 'viewer' | 'actions' | 'report' | 'block' | 'delete';
  snapshot: Snapshot;
}

interface SnapshotOverlaysProps {
  overlay: SnapshotOverlay;
  onChange(overlay: SnapshotOverlay | null): void;
}

export function SnapshotOverlays({ overlay, onChange }: SnapshotOverlaysProps): ReactElement {
  const { t } = useTranslation();
  const { type, snapshot } = overlay;
  const close = () => onChange(null);

  const ownActions: SheetAction[] = [
    {
      icon: 'trash-can-outline',
      title: t('plaza.delete.action'),
      isDestructive: true,
      onPress: () => onChange({ type: 'delete', snapshot }),
    },
  ];
  const safetyActions: SheetAction[] = [
    {
      icon: 'flag-outline',
      title: t('plaza.report.action'),
      description: t('plaza.report.description'),
      onPress: () => onChange({ type: 'report', snapshot }),
    },
    {
      icon: 'eye-off-outline',
      title: t('plaza.block.action'),
      description: t('plaza.block.description'),
      onPress: () => onChange({ type: 'block', snapshot }),
    },
  ];

  switch (type) {
    case 'viewer':
      return <SnapshotViewer snapshot={snapshot} onClose={close} />;
    case 'actions': {
      const actions = snapshot.isAuthor ? ownActions : safetyActions;
      return <ActionSheet title={snapshot.dishName} actions={actions} onClose={close} />;
    }
    case 'report':
      return <ReportSheet snapshotId={snapshot.id} onClose={close} />;
    case 'block':
    case 'delete':
      return <SnapshotRemovalDialog action={type} snapshotId={snapshot.id} onClose={close} />;
  }
}
