import type { ReactElement } from 'react';

import { PinEditorView } from '@components/organisms/pins/PinEditorView';
import { RecordScreen } from '@components/templates/RecordScreen';
import { useComparison } from '@hooks/useRemake';
import type { ScreenProps } from '@navigation/routes';

export function PinEditorScreen({ route }: ScreenProps<'PinEditor'>): ReactElement {
  const query = useComparison(route.params.remakeId);
  return (
    <RecordScreen query={query} extendsToBottom>
      {comparison => <PinEditorView comparison={comparison} initialPinId={route.params.pinId} />}
    </RecordScreen>
  );
}
